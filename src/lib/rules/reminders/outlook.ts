/** What Today's hero says about reminders. */
import { MINUTE } from '../days';
import type { ClockStyle } from '../time-text';
import type { Day, Instant } from '../types';
import { dueSince, nextFire } from './timing';
import { isRunning } from './tracked';
import type { Tracked } from './tracked';
import { whenText } from './words';

/** Skip sits beside a tile that is tapped in a hurry, so it can be taken back for this long. */
const UNDO_SKIP_MS = MINUTE;

export type Outlook = {
  next: string;
  /** Of any dog: a missed dose must show whichever is selected. */
  due: string | null;
  skipped: string | null;
};

export function justSkipped(reminders: Tracked[], dogId: string, now: Instant): Tracked[] {
  const recent = reminders.filter(
    (each) => each.dogId === dogId && Math.abs(now - (each.skippedAt ?? Infinity)) < UNDO_SKIP_MS,
  );
  const last = Math.max(...recent.map(({ skippedAt }) => skippedAt!));
  // Once the category is logged there is nothing left to take back.
  return recent.filter(
    ({ skippedAt, latest }) => skippedAt === last && (latest?.createdAt ?? 0) < last,
  );
}

function nextText(own: Tracked[], now: Instant, today: Day, clock: ClockStyle): string {
  const [first] = own
    .map((reminder) => ({ title: reminder.title, at: nextFire(reminder, now, clock.zone) ?? NaN }))
    .filter(({ at }) => at > now)
    .sort((one, other) => one.at - other.at);
  if (first) return `Next: ${whenText(first.at, today, clock)} · ${first.title}`;
  if (!own.length) return 'Set up a reminder';
  const running = own.filter(isRunning);
  const waiting = running.find(({ type }) => type === 'afterEvent');
  if (waiting) return `Next: once you log ${waiting.triggerName}`;
  return running.length ? 'No more reminders ahead' : 'Reminders are off';
}

export function outlookFor(
  reminders: Tracked[],
  dogId: string,
  { now, today, region }: { now: Instant; today: Day; region: ClockStyle },
): Outlook {
  const due = reminders.filter((reminder) => dueSince(reminder, now, region.zone) !== null);
  // Another dog's come first: the selected dog's show on its tiles as well.
  const names = [
    ...due
      .filter((each) => each.dogId !== dogId)
      .map((each) => `${each.title} for ${each.dogName}`),
    ...due.filter((each) => each.dogId === dogId).map(({ title }) => title),
  ];
  const skipped = justSkipped(reminders, dogId, now).map(({ title }) => title);
  const own = reminders.filter((each) => each.dogId === dogId);
  return {
    next: nextText(own, now, today, region),
    due: names.length ? `Due: ${names[0]}${names[1] ? ` and ${names.length - 1} more` : ''}` : null,
    skipped: skipped.length ? `Skipped ${skipped.join(', ')}` : null,
  };
}
