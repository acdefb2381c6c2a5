/** A reminder while it is being edited, and what makes it fit to save. */
import * as z from 'zod/mini';

import { DAY_MINUTES, toMinute, toTimeOfDay } from '../days';
import * as fields from '../fields';
import type { Day, ReminderType, TimeOfDay } from '../types';
import { followsAnother } from './tracked';
import type { Schedule } from './tracked';
import { activeHours, runOf } from './wall-times';

export type ReminderDetails = Schedule & { title: string };

type Hours = { from: TimeOfDay; to: TimeOfDay } | null;

/** It holds every type's settings, so that trying another type loses nothing. Numbers are as typed. */
export type ReminderDraft = {
  dogId: string;
  categoryId: string;
  title: string;
  type: ReminderType;
  intervalMin: string;
  afterMin: string;
  /** An Interval starts with active hours, and After event without. */
  intervalHours: Hours;
  afterHours: Hours;
  dailyTimes: TimeOfDay[];
  triggerCategoryId: string | null;
  repeat: { everyDays: string; startDate: Day } | null;
  endDate: Day | null;
  skipIfLogged: boolean;
};

export const WAKING_HOURS = { from: '06:00', to: '22:00' };

export const MAX_DAILY_TIMES = 12;

/** A time to add that the list doesn't hold yet: half a day after a single one, else an hour after the last. */
export function anotherTime(times: TimeOfDay[]): TimeOfDay {
  const later = (time: TimeOfDay, hours: number): TimeOfDay =>
    toTimeOfDay((toMinute(time) + hours * 60) % DAY_MINUTES);
  let time = later(times.at(-1)!, times.length === 1 ? 12 : 1);
  while (times.includes(time)) time = later(time, 1);
  return time;
}

export function blankDraft(dogId: string, category?: { id: string; name: string }): ReminderDraft {
  return {
    dogId,
    categoryId: category?.id ?? '',
    title: category?.name ?? '',
    type: 'interval',
    intervalMin: '120',
    afterMin: '120',
    intervalHours: WAKING_HOURS,
    afterHours: null,
    dailyTimes: ['08:00'],
    triggerCategoryId: null,
    repeat: null,
    endDate: null,
    skipIfLogged: false,
  };
}

export function draftOf(reminder: ReminderDetails): ReminderDraft {
  const { dogId, categoryId, title, type, activeFrom, activeTo, skipIfLogged } = reminder;
  const blank = blankDraft(dogId, { id: categoryId, name: title });
  const { start, end, step } = runOf(reminder);
  // Equal ends mean all day, but an Interval's grid still starts from them.
  const hours = activeFrom && {
    from: activeFrom,
    to: activeHours(reminder) ? activeTo! : activeFrom,
  };
  return {
    ...blank,
    type,
    intervalMin: String(reminder.intervalMin ?? blank.intervalMin),
    afterMin: String(reminder.afterMin ?? blank.afterMin),
    intervalHours: type === 'interval' ? hours || null : blank.intervalHours,
    afterHours: type === 'afterEvent' ? hours || null : blank.afterHours,
    dailyTimes: reminder.dailyTimes ?? blank.dailyTimes,
    triggerCategoryId: followsAnother(reminder) ? reminder.triggerCategoryId : null,
    repeat: start ? { everyDays: String(step), startDate: start } : null,
    endDate: end,
    skipIfLogged,
  };
}

/** Digits only: `Number` alone would take "1e2" and "0x10". */
function typed(rule: z.ZodMiniNumber<number>): z.ZodMiniType<number, string> {
  return z.pipe(
    z.pipe(
      z.string(),
      z.transform((text) => (/^\s*\d+\s*$/.test(text) ? Number(text) : NaN)),
    ),
    rule,
  );
}

const UNSET = {
  intervalMin: null,
  afterMin: null,
  dailyTimes: null,
  triggerCategoryId: null,
  endDate: null,
  skipIfLogged: false,
  intervalHours: null,
  afterHours: null,
  repeat: null,
};

/** `storedEnd` passes even when it lies behind, so that a finished course can still be renamed. */
export function reminderDraftRules(
  today: Day,
  storedEnd: Day | null,
): z.ZodMiniType<ReminderDetails, ReminderDraft> {
  const shared = {
    dogId: fields.id,
    categoryId: z.string().check(z.minLength(1, 'Choose a category.')),
    title: fields.reminderTitle,
  };
  const hours = z.nullable(z.object({ from: fields.timeOfDay, to: fields.timeOfDay }));
  const byType = z.discriminatedUnion('type', [
    z.object({
      ...shared,
      type: z.literal('interval'),
      intervalMin: typed(fields.intervalMin),
      intervalHours: hours,
    }),
    z.object({
      ...shared,
      type: z.literal('afterEvent'),
      afterMin: typed(fields.afterMin),
      triggerCategoryId: z.nullable(fields.id),
      afterHours: hours,
    }),
    z
      .object({
        ...shared,
        type: z.literal('daily'),
        dailyTimes: fields.dailyTimes,
        repeat: z.nullable(z.object({ everyDays: typed(fields.everyDays), startDate: fields.day })),
        endDate: z.nullable(
          fields.day.check(
            z.refine(
              (day) => day >= today || day === storedEnd,
              'The last day can’t be in the past.',
            ),
          ),
        ),
        skipIfLogged: fields.flag,
      })
      .check(
        z.refine(({ repeat, endDate }) => !repeat || !endDate || endDate >= repeat.startDate, {
          path: ['endDate'],
          error: 'The last day can’t be before the first.',
        }),
      ),
  ]);
  const toDetails = z.transform((valid: z.output<typeof byType>): ReminderDetails => {
    const { intervalHours, afterHours, repeat, ...rest } = { ...UNSET, ...valid };
    const active = intervalHours ?? afterHours;
    return {
      ...rest,
      triggerCategoryId: rest.triggerCategoryId === rest.categoryId ? null : rest.triggerCategoryId,
      activeFrom: active?.from ?? null,
      activeTo: active?.to ?? null,
      everyDays: repeat?.everyDays ?? null,
      startDate: repeat?.startDate ?? null,
    };
  });
  // Each branch reads only its own part of the draft.
  const draft = z.transform((values: ReminderDraft): z.input<typeof byType> => values);
  return z.pipe(draft, z.pipe(byType, toDetails));
}
