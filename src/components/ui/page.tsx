/** The two kinds of screen: a tab, and a page opened on top of the tabs. */
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import X from 'lucide-react-native/icons/x';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { KeyboardAvoidingView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { size, space, themed } from '@/theme';

import { GlyphButton } from './glyph-button';
import { Scroller } from './scroller';
import { Text } from './text';

/** Back, or to Today for a page that was opened by a link. */
export function leavePage(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}

/** To Today from anywhere, closing the pages on top. */
export function goToToday(): void {
  if (router.canDismiss()) router.dismissTo('/');
  else router.navigate('/');
}

/** The room that the floating tab bar takes at the foot of the screen. */
export function useTabBarRoom(): number {
  return useSafeAreaInsets().bottom + space.sm + size.tabBar + space.sm;
}

type TabProps = { title?: string; action?: ReactNode; children: ReactNode };

export function TabPage({ title, action, children }: TabProps): ReactNode {
  const styles = useStyles();
  return (
    <Scroller bottomRoom={useTabBarRoom()}>
      {title !== undefined && (
        <View style={styles.tabHead}>
          <Text role="heading" variant="title" maxScale={1.5}>
            {title}
          </Text>
          {action}
        </View>
      )}
      {children}
    </Scroller>
  );
}

type Props = Omit<TabProps, 'title'> & {
  /** Without a title the page has no bar and no way back. */
  title?: string;
  /** Shows a cross in place of the back arrow. */
  closes?: boolean;
  /** Stays above the keyboard and the home bar: the place for Save. */
  footer?: ReactNode;
};

export function Page({ title, closes, action, footer, children }: Props): ReactNode {
  const styles = useStyles();
  const { top, bottom } = useSafeAreaInsets();
  return (
    <KeyboardAvoidingView behavior="padding" style={[styles.page, { paddingTop: top }]}>
      {title !== undefined && (
        <View style={styles.bar}>
          <GlyphButton
            icon={closes ? X : ArrowLeft}
            label={closes ? 'Close' : 'Back'}
            onPress={leavePage}
          />
          <Text role="heading" variant="heading" maxScale={1.5} style={styles.title}>
            {title}
          </Text>
          {action}
        </View>
      )}
      <Scroller bottomRoom={footer ? 0 : bottom}>{children}</Scroller>
      {footer && (
        <View style={[styles.footer, { paddingBottom: Math.max(bottom, space.md) }]}>{footer}</View>
      )}
    </KeyboardAvoidingView>
  );
}

const useStyles = themed((palette) => ({
  page: { flex: 1, backgroundColor: palette.page },
  tabHead: {
    minHeight: size.control,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: space.sm,
  },
  bar: {
    minHeight: size.row,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: space.xs,
    gap: space.xs,
  },
  title: { flex: 1 },
  footer: {
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingTop: space.md,
    borderTopWidth: size.line,
    borderTopColor: palette.hairline,
  },
}));
