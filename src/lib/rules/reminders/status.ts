/** What a reminder's row says of its state. */
import { dayAt, daysBetween } from '../days';
import { dateText } from '../time-text';
import type { ClockStyle } from '../time-text';
import type { Day, Instant } from '../types';
import { dueSince, nextFire, snoozeEnd } from './timing';
import { followsAnother } from './tracked';
import type { Tracked } from './tracked';
import { whenText } from './words';

export const BLOCKED_TEXT = 'Off – notifications blocked';

const TIME_MATTERS_DAYS = 7;

export type StatusLine = { kind: 'next' | 'quiet' | 'warning' | 'fault'; text: string };

/** How the last refill went for one reminder. */
export type Arrangement = {
  blocked: boolean;
  /** The system refused one of its requests. */
  rejected: boolean;
  /** The last time before its slots run out, or null when it got none. Absent while they last. */
  through?: Instant | null;
};

type Now = { now: Instant; today: Day; region: ClockStyle };

function idleText(reminder: Tracked): string {
  if (reminder.type !== 'afterEvent') return 'Ended';
  if (reminder.triggeredAt === null) return 'Waiting for first log';
  return `Waiting for the next ${followsAnother(reminder) ? reminder.triggerName : 'log'}`;
}

export function statusLines(
  reminder: Tracked,
  { blocked, rejected, through }: Arrangement,
  { now, today, region }: Now,
): StatusLine[] {
  const { enabled, pausedBy } = reminder;
  if (!enabled) return [{ kind: 'quiet', text: 'Off' }];
  if (pausedBy) return [{ kind: 'quiet', text: `Paused – ${pausedBy.name} is ${pausedBy.state}` }];

  const when = (at: Instant): string => whenText(at, today, region);
  const due = dueSince(reminder, now, region.zone);
  const next = nextFire(reminder, now, region.zone);
  const lines: StatusLine[] = [];
  if (blocked) lines.push({ kind: 'warning', text: BLOCKED_TEXT });
  if (due !== null) lines.push({ kind: 'warning', text: `Due since ${when(due)}` });
  if (next === null) {
    if (due === null) lines.push({ kind: 'quiet', text: idleText(reminder) });
  } else if (blocked) {
    lines.push({ kind: 'quiet', text: `Next: ${when(next)}, with no alert` });
  } else {
    const lead = next === snoozeEnd(reminder) ? 'Snoozed until' : 'Next:';
    lines.push({ kind: 'next', text: `${lead} ${when(next)}` });
  }
  if (blocked) return lines;
  if (rejected) {
    lines.push({
      kind: 'fault',
      text: 'Couldn’t schedule a notification. The app will try again.',
    });
  }
  if (through === null) {
    lines.push({ kind: 'warning', text: 'Not scheduled yet: too many reminders are on' });
  } else if (through !== undefined) {
    const day = dayAt(through, region.zone);
    const end = daysBetween(today, day) > TIME_MATTERS_DAYS ? dateText(day, today) : when(through);
    lines.push({ kind: 'quiet', text: `Scheduled through ${end}` });
  }
  return lines;
}
