/** Schedules and fire times in plain words. */
import { dayOf, daysBetween, MINUTE, minuteOf, momentAt, toMinute, UTC_DAY } from '../days';
import { listText } from '../text';
import { dateText, minuteText, relativeDayText, spanText } from '../time-text';
import type { ClockStyle } from '../time-text';
import type { Day, Instant, TimeOfDay } from '../types';
import { followsAnother } from './tracked';
import type { Schedule } from './tracked';
import { activeHours, runOf } from './wall-times';

/** "15 min", "2 h" or "1 h 30 min". */
export function gapText(minutes: number): string {
  const [hours, rest] = [Math.floor(minutes / 60), minutes % 60];
  return [hours && `${hours} h`, rest && `${rest} min`].filter(Boolean).join(' ');
}

/** For the middle of a sentence: "4:00 PM", "tomorrow 8:00 AM" or "Mon, Jan 11, 8:00 AM". */
export function whenText(at: Instant, today: Day, clock: ClockStyle): string {
  const moment = momentAt(at, clock.zone);
  const time = minuteText(minuteOf(moment), clock.uses24h);
  const away = Math.abs(daysBetween(today, dayOf(moment)));
  if (away === 0) return time;
  const day = relativeDayText(dayOf(moment), today);
  return away === 1 ? `${day.toLowerCase()} ${time}` : `${day}, ${time}`;
}

/** Short enough for a tile: "Due now", "Due for 1h 5m" or "Due for 3 days". */
export function dueForText(since: Instant, now: Instant): string {
  const elapsed = now - since;
  if (elapsed < MINUTE) return 'Due now';
  const days = Math.floor(elapsed / UTC_DAY);
  return `Due for ${days < 2 ? spanText(elapsed) : `${days} days`}`;
}

export function scheduleText(
  schedule: Schedule & { triggerName: string },
  today: Day,
  { uses24h }: ClockStyle,
): string {
  const timeText = (time: TimeOfDay): string => minuteText(toMinute(time), uses24h);
  const hours =
    activeHours(schedule) && `${timeText(schedule.activeFrom!)} to ${timeText(schedule.activeTo!)}`;
  if (schedule.type === 'interval') {
    return `Every ${gapText(schedule.intervalMin!)}, ${hours ?? 'all day'}`;
  }
  if (schedule.type === 'afterEvent') {
    const what = `${followsAnother(schedule) ? '' : 'the last '}${schedule.triggerName}`;
    return `${gapText(schedule.afterMin!)} after ${what}${hours ? `, ${hours}` : ''}`;
  }
  const { start, end, step } = runOf(schedule);
  const times = listText(schedule.dailyTimes!.map(timeText));
  return [
    `${step > 1 ? `Every ${step} days` : 'Daily'} at ${times}`,
    start && start > today && `from ${dateText(start, today)}`,
    end && `until ${dateText(end, today)}`,
    schedule.skipIfLogged && 'unless already logged',
  ]
    .filter(Boolean)
    .join(', ');
}
