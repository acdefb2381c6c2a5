/**
 * Shares the notification slots between reminders. Taking the soonest would let one frequent
 * reminder silence tomorrow's dose, so times of day repeat where they fit, and the rest take turns.
 */
import { dayAt, minuteOf, momentAt, UTC_DAY } from '../days';
import type { Zone } from '../days';
import type { ClockStyle } from '../time-text';
import type { Instant } from '../types';
import { unsteadyMinutes } from './clock-changes';
import { requestMaker } from './requests';
import type { NotificationRequest, RequestMaker } from './requests';
import { EARLY_LOG_MS, isSilenced, snoozeEnd, timesAfter } from './timing';
import { isRunning } from './tracked';
import type { Tracked } from './tracked';
import { firingMinutes, runOf, wallTimesAfter } from './wall-times';

/** iOS silently drops whatever is over 64. */
export const MAX_PENDING = 60;

/** A time further off than this waits until every nearer one has a slot. */
const NEAR_MS = 31 * UTC_DAY;

export type Plan = {
  requests: NotificationRequest[];
  /** By reminder id, the first time that found no slot. */
  uncovered: Record<string, Instant>;
};

/** An Interval or Daily reminder's times of day, split by whether a repeating trigger can serve them. */
type Claim = { reminder: Tracked; make: RequestMaker; steady: number[]; dated: number[] };

/** Times that wait for dated slots, the soonest in `next`. */
type Queue = {
  reminder: Tracked;
  make: RequestMaker;
  request: (at: Instant) => NotificationRequest;
  next: Instant | void;
  rest: Iterator<Instant, void>;
};

const wallMinute = (at: Instant, zone: Zone): number => minuteOf(momentAt(at, zone));

function claimOf(
  reminder: Tracked,
  now: Instant,
  clock: ClockStyle,
  isUnsteady: (minute: number) => boolean,
): Claim {
  const { zone } = clock;
  const minutes = firingMinutes(reminder);
  const make = requestMaker(reminder, clock);
  const { start, end, step } = runOf(reminder);
  if (end || step > 1 || (start && start > dayAt(now, zone))) {
    return { reminder, make, steady: [], dated: minutes };
  }
  const silenced = new Set<number>();
  if (reminder.skipIfLogged && reminder.unpromptedAt !== null) {
    for (const at of wallTimesAfter(reminder, Math.max(now, reminder.unpromptedAt - 1), zone)) {
      if (at > reminder.unpromptedAt + EARLY_LOG_MS) break;
      if (isSilenced(reminder, at)) silenced.add(wallMinute(at, zone));
    }
  }
  const isDated = (minute: number): boolean => silenced.has(minute) || isUnsteady(minute);
  const steady = minutes.filter((minute) => !isDated(minute));
  return { reminder, make, steady, dated: minutes.filter(isDated) };
}

const isDaily = ({ reminder }: Claim): boolean => reminder.type === 'daily';
const total = (claims: Claim[], size: (claim: Claim) => number): number =>
  claims.reduce((sum, claim) => sum + size(claim), 0);

/** Moves the times that can't repeat within `slots` to `dated`. Gives the claims in order of priority. */
function fitRepeating(unsorted: Claim[], slots: number): Claim[] {
  const claims = [...unsorted].sort(
    (one, other) =>
      Number(isDaily(other)) - Number(isDaily(one)) || one.steady.length - other.steady.length,
  );
  if (total(claims, ({ steady, dated }) => (dated.length ? Infinity : steady.length)) <= slots) {
    return claims;
  }
  // Something will be dated, so the notice and a share for each waiting reminder stay free.
  let free = slots - 1 - claims.length;
  return claims.map((claim, index, all) => {
    const { steady, dated } = claim;
    // No Interval reminder repeats at the cost of a Daily one's first day.
    const held = isDaily(claim) ? 0 : total(all.slice(0, index).filter(isDaily), extraForADay);
    const cost = steady.length - (dated.length ? 0 : 1);
    if (cost + held <= free) free -= cost;
    else Object.assign(claim, { steady: [], dated: [...steady, ...dated] });
    return claim;
  });
}

const extraForADay = ({ dated }: Claim): number => Math.max(0, dated.length - 1);

/** A time that the spring gap moves onto a repeating one is served by that one. */
function* datedTimes(claim: Claim, now: Instant, zone: Zone): Generator<Instant, void> {
  const { reminder, steady, dated } = claim;
  if (!dated.length) return;
  for (const at of timesAfter(reminder, now, zone, dated)) {
    if (!steady.length || !steady.includes(wallMinute(at, zone))) yield at;
  }
}

function queueOf(
  { reminder, make }: Pick<Claim, 'reminder' | 'make'>,
  rest: Iterator<Instant, void>,
  request = (at: Instant) => make.regular({ at }),
): Queue {
  return { reminder, make, request, next: rest.next().value, rest };
}

const isWaiting = (queue: Queue): queue is Queue & { next: Instant } => queue.next !== undefined;

/** Each After event deadline and each snooze, soonest first. */
function singleTimes(reminders: Tracked[], now: Instant, clock: ClockStyle): Queue[] {
  const queues = reminders.flatMap((reminder) => {
    const snooze = snoozeEnd(reminder) ?? now;
    if (reminder.type !== 'afterEvent' && snooze <= now) return [];
    const owner = { reminder, make: requestMaker(reminder, clock) };
    const own = reminder.type === 'afterEvent';
    return [
      ...(own ? [queueOf(owner, timesAfter(reminder, now, clock.zone))] : []),
      ...(snooze > now ? [queueOf(owner, [snooze].values(), owner.make.snooze)] : []),
    ];
  });
  return queues.filter(isWaiting).sort((one, other) => one.next - other.next);
}

/** Deals dated slots one a round. If they run out, the last one goes to the notice. */
function dealDated(queues: Queue[], slots: number, now: Instant): Plan {
  const dealt: { queue: Queue; at: Instant }[] = [];
  const dealRound = (until: Instant): boolean => {
    const before = dealt.length;
    for (const queue of queues) {
      if (dealt.length >= slots || !isWaiting(queue) || queue.next > until) continue;
      dealt.push({ queue, at: queue.next });
      (queue as Queue).next = queue.rest.next().value;
    }
    return dealt.length > before;
  };
  dealRound(Infinity);
  while (dealRound(now + NEAR_MS));
  while (dealRound(Infinity));

  const givenBack = queues.some(isWaiting) && dealt.pop();
  if (givenBack) givenBack.queue.next = givenBack.at;
  const requests = dealt.map(({ queue, at }) => queue.request(at));
  const waiting = queues.filter(isWaiting).sort((one, other) => one.next - other.next);
  const uncovered: Plan['uncovered'] = {};
  for (const { reminder, next } of waiting) uncovered[reminder.id] ??= next;
  const [first] = waiting;
  if (first && givenBack) requests.push(first.make.notice(first.request(first.next)));
  return { requests, uncovered };
}

type Options = {
  slots?: number;
  /** When the data changed. A deadline or snooze that has passed since then is still owed. */
  changedAt?: Instant;
};

export function planNotifications(
  reminders: Tracked[],
  now: Instant,
  clock: ClockStyle,
  { slots = MAX_PENDING, changedAt = now }: Options = {},
): Plan {
  const running = reminders.filter(isRunning);
  const singles = singleTimes(running, Math.min(changedAt, now), clock);
  const isUnsteady = unsteadyMinutes(now, clock.zone);
  const claims = fitRepeating(
    running
      .filter(({ type }) => type !== 'afterEvent')
      .map((reminder) => claimOf(reminder, now, clock, isUnsteady))
      // A course that is over asks for nothing.
      .filter((claim) => claim.steady.length || !datedTimes(claim, now, clock.zone).next().done),
    slots - singles.length,
  );
  const repeating = claims.flatMap(({ make, steady }) =>
    steady.map((minute) => make.regular({ minute })),
  );
  const queues = claims.map((claim) => queueOf(claim, datedTimes(claim, now, clock.zone)));
  const dated = dealDated([...singles, ...queues], slots - repeating.length, now);
  return { ...dated, requests: [...repeating, ...dated.requests] };
}
