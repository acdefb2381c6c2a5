/** The one toast: a log with its Undo, a short message, or an error. */
import { useEffect } from 'react';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useRegion } from '@/lib/clock';
import { undoLog } from '@/lib/queries/logging';
import { UNDO_MS } from '@/lib/rules/logging';
import { momentText, spanText } from '@/lib/rules/time-text';
import type { ClockStyle } from '@/lib/rules/time-text';
import { showToast, useAppStore } from '@/lib/store';
import type { Notice } from '@/lib/store';
import { corner, SchemeContext, size, space, themed } from '@/theme';

import { OutcomeButtons } from '../events/outcome-buttons';
import { Button } from '../ui/button';
import { Rising } from '../ui/motion';
import { useTabBarRoom } from '../ui/page';
import { Text } from '../ui/text';
import { useAnnouncement } from '../ui/use-announcement';

/** A message has to be read, where a log only has to be noticed. */
const READING_MS = 7000;

function wordsOf(toast: Notice, clock: ClockStyle): { title?: string; text?: string } {
  if (toast.kind !== 'logged') return toast;
  const { category, dog, event, closeDose } = toast;
  const title = `${category.name} logged for ${dog.name}`;
  if (!closeDose) return { title };
  const gap = event.occurredAt - closeDose.occurredAt;
  const apart = `${spanText(Math.abs(gap))} ${gap < 0 ? 'later' : 'earlier'}`;
  return { title, text: `Also logged at ${momentText(closeDose, clock)}, ${apart}.` };
}

export function ToastHost(): ReactNode {
  const styles = useStyles();
  const toast = useAppStore((state) => state.toast);
  useEffect(() => {
    if (!toast) return;
    const timer = setTimeout(() => showToast(null), toast.kind === 'logged' ? UNDO_MS : READING_MS);
    return () => clearTimeout(timer);
  }, [toast]);
  return (
    // The region is always there: browsers announce only what arrives in one that they know.
    <View role="status" style={[styles.region, { bottom: useTabBarRoom() + space.xs }]}>
      {/* Dark in both themes: it stands out by day, and doesn't glare on a night trip. */}
      <SchemeContext value="dark">
        {toast && (
          <Toast key={toast.kind === 'logged' ? toast.event.id : toast.text} toast={toast} />
        )}
      </SchemeContext>
    </View>
  );
}

function Toast({ toast }: { toast: Notice }): ReactNode {
  const styles = useStyles();
  const { title, text } = wordsOf(toast, useRegion());
  const logged = toast.kind === 'logged' ? toast : null;
  useAnnouncement([title, text].filter(Boolean).join('. '));
  return (
    // A toast with nothing to tap lets taps through to what lies under it.
    <Rising
      testID="toast"
      style={[styles.toast, !logged && styles.untouchable, toast.kind === 'error' && styles.error]}
    >
      <View style={styles.line}>
        <View style={styles.words}>
          {title !== undefined && (
            <Text variant="label" maxScale={1.5}>
              {title}
            </Text>
          )}
          {text !== undefined && <Text maxScale={1.5}>{text}</Text>}
        </View>
        {logged && (
          <Button
            testID="toast-undo"
            kind="plain"
            label="Undo"
            onPress={() => void undoLog(logged.event.id)}
            style={styles.undo}
          />
        )}
      </View>
      {logged?.category.isPotty && !logged.event.outcome && (
        <OutcomeButtons event={logged.event} wide />
      )}
    </Rising>
  );
}

const useStyles = themed((palette) => ({
  region: { position: 'absolute', left: space.lg, right: space.lg, pointerEvents: 'box-none' },
  toast: {
    padding: space.sm,
    borderRadius: corner.sheet,
    borderWidth: size.line,
    borderColor: palette.outline,
    backgroundColor: palette.well,
    boxShadow: `0 ${space.sm}px ${space.xxl}px ${palette.shadow}`,
  },
  untouchable: { pointerEvents: 'none' },
  error: { borderColor: palette.danger, backgroundColor: palette.dangerWash },
  line: { flexDirection: 'row', alignItems: 'center' },
  words: { flex: 1, paddingHorizontal: space.sm, paddingVertical: space.xs },
  undo: {
    minHeight: size.target,
    borderColor: palette.outline,
    borderRadius: corner.pill,
  },
}));
