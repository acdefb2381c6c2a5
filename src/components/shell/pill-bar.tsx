/** The floating tab bar, with the raised plus that opens the Event Editor. */
import type { BottomTabBarProps } from 'expo-router/js-tabs';
import Bell from 'lucide-react-native/icons/bell';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import ChartLine from 'lucide-react-native/icons/chart-line';
import Plus from 'lucide-react-native/icons/plus';
import Sun from 'lucide-react-native/icons/sun';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { corner, size, space, themed, usePalette } from '@/theme';

import { startEvent } from '../events/open-editor';
import { Tap } from '../ui/tap';
import { Text } from '../ui/text';

const TABS = [
  { name: 'index', label: 'Today', Icon: Sun },
  { name: 'calendar', label: 'Calendar', Icon: CalendarDays },
  { name: 'charts', label: 'Charts', Icon: ChartLine },
  { name: 'reminders', label: 'Reminders', Icon: Bell },
];

export function PillBar({ state, navigation, insets }: BottomTabBarProps): ReactNode {
  const styles = useStyles();
  const palette = usePalette();
  const current = state.routes[state.index]?.name;
  const tabs = TABS.map(({ name, label, Icon }) => {
    const selected = name === current;
    const tone = selected ? 'ink' : 'inkFaint';
    return (
      <Tap
        key={name}
        role="tab"
        aria-label={label}
        aria-selected={selected}
        accessibilityShowsLargeContentViewer
        accessibilityLargeContentTitle={label}
        onPress={() => navigation.navigate(name)}
        style={styles.tab}
      >
        <View style={[styles.glyph, selected && styles.selected]}>
          <Icon size={size.icon} color={palette[tone]} />
        </View>
        {/* As in the system's tab bars, the labels keep their size: four must fit side by side. */}
        <Text variant="tiny" tone={tone} maxScale={1}>
          {label}
        </Text>
      </Tap>
    );
  });
  return (
    <View style={[styles.dock, { bottom: insets.bottom + space.sm }]}>
      <View role="tablist" style={styles.bar}>
        <View style={styles.half}>{tabs.slice(0, 2)}</View>
        <View style={styles.half}>{tabs.slice(2)}</View>
      </View>
      <Tap aria-label="Log an event" onPress={() => startEvent()} style={styles.plus}>
        <Plus size={size.iconLarge} color={palette.onFill} />
      </Tap>
    </View>
  );
}

const useStyles = themed((palette) => ({
  dock: {
    position: 'absolute',
    left: space.sm,
    right: space.sm,
    paddingTop: space.sm,
    pointerEvents: 'box-none',
  },
  bar: {
    height: size.tabBar,
    flexDirection: 'row',
    gap: size.plus,
    paddingHorizontal: space.sm,
    borderRadius: corner.hero,
    borderWidth: size.line,
    borderColor: palette.hairline,
    backgroundColor: palette.panel,
    boxShadow: `0 ${space.sm}px ${space.xxl}px ${palette.shadow}`,
  },
  half: { flex: 1, flexDirection: 'row' },
  tab: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: space.hair },
  glyph: {
    width: size.control,
    paddingVertical: space.xs,
    alignItems: 'center',
    borderRadius: corner.pill,
    overflow: 'hidden',
  },
  selected: { backgroundColor: palette.wash },
  plus: {
    position: 'absolute',
    top: 0,
    left: '50%',
    marginLeft: -size.plus / 2,
    width: size.plus,
    height: size.plus,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: corner.pill,
    backgroundColor: palette.accentBright,
  },
}));
