/** The export file's format, version 1: what each record must look like. */
import * as z from 'zod/mini';

import * as fields from '../fields';
import { THEME_CHOICES } from '../types';
import type { CareEvent, Category, Dog, Photo, Reminder, ThemeChoice } from '../types';

export const FORMAT_NAME = 'puppy-schedule-tracker';
export const FORMAT_VERSION = 1;

export type BackupRecords = {
  dogs: Dog[];
  categories: Category[];
  events: CareEvent[];
  photos: Photo[];
  reminders: Reminder[];
};
export type BackupSettings = { theme: ThemeChoice | null; activeDogId: string | null };
export type Backup = BackupRecords & { settings: BackupSettings };

/** In the order that they are written and stored: a list refers only to those before it. */
export const LISTS = ['dogs', 'categories', 'events', 'photos', 'reminders'] as const;
export type ListName = (typeof LISTS)[number];

const INSTANT = 'Must be a time like 2027-01-06T12:00:00Z, between the years 1970 and 2999.';
const TYPED_INSTANT = /^(\d{4}-\d\d-\d\d)[T ](\d\d:\d\d)(:[\d.]+)? ?(?:Z|([+-]\d\d):?(\d\d)?)$/;

/** Databases and people also write `2027-01-06 07:00-0500`, which can mean only one instant. */
function respelled(typed: string): string {
  const parts = TYPED_INSTANT.exec(typed);
  if (!parts) return typed;
  const [, day, time, seconds = ':00', hours = '+00', minutes = '00'] = parts;
  return `${day}T${time}${seconds}${hours}:${minutes}`;
}

const isoInstant = z.iso
  .datetime({ offset: true, error: INSTANT })
  .check(z.regex(/^(19[7-9]|2\d\d)/, INSTANT));
const instant = z.pipe(
  // The app's own exports pass as they are, and pay nothing for the respelling.
  z.union(
    [isoInstant, z.pipe(z.string(INSTANT).check(z.overwrite(respelled)), isoInstant)],
    INSTANT,
  ),
  z.transform((text) => Date.parse(text)),
);

/** Absent and null mean the same. */
function optional<T, Absent = null>(
  rule: z.ZodMiniType<T>,
  absent = null as Absent,
): z.ZodMiniType<T | Absent> {
  return z.pipe(
    z.nullish(rule),
    z.transform((value) => value ?? absent),
  );
}

const RECORD = 'Must be a record in curly braces.';
const text = z.string('Must be text.');
const sortOrder = z.int('Must be a whole number.');
const pixels = fields.wholeNumber(1, 100_000);

const REQUIRED_BY_TYPE = {
  interval: 'intervalMin',
  daily: 'dailyTimes',
  afterEvent: 'afterMin',
} as const;

const reminder = z
  .object(
    {
      id: fields.id,
      dogId: fields.id,
      categoryId: fields.id,
      title: fields.reminderTitle,
      type: z.enum(
        ['interval', 'daily', 'afterEvent'],
        'Must be "interval", "daily" or "afterEvent".',
      ),
      enabled: fields.flag,
      intervalMin: optional(fields.intervalMin),
      activeFrom: optional(fields.timeOfDay),
      activeTo: optional(fields.timeOfDay),
      // An empty list means no times, which only a Daily reminder objects to.
      dailyTimes: optional(
        z.pipe(
          z.transform((times): unknown => (Array.isArray(times) && !times.length ? null : times)),
          z.nullable(fields.dailyTimes),
        ),
      ),
      afterMin: optional(fields.afterMin),
      triggerCategoryId: optional(fields.id),
      everyDays: optional(fields.everyDays),
      startDate: optional(fields.day),
      endDate: optional(fields.day),
      skipIfLogged: optional(fields.flag, false),
      armedAt: optional(instant),
      skippedAt: optional(instant),
    },
    RECORD,
  )
  .check(({ value, issues }) => {
    const needed: (keyof Reminder)[] = [REQUIRED_BY_TYPE[value.type]];
    if (value.everyDays && value.everyDays > 1) needed.push('startDate');
    for (const field of needed.filter((name) => value[name] === null)) {
      issues.push({
        code: 'custom',
        input: value,
        path: [field],
        message: 'This reminder needs it.',
      });
    }
  });

export const RECORD_RULES: { [List in ListName]: z.ZodMiniType<BackupRecords[List][number]> } = {
  dogs: z.object(
    {
      id: fields.id,
      name: fields.dogName,
      birthDate: optional(fields.day),
      photoUri: optional(text),
      archived: fields.flag,
      createdAt: instant,
      sortOrder,
    },
    RECORD,
  ),
  categories: z.object(
    {
      id: fields.id,
      name: fields.categoryName,
      icon: text,
      color: fields.color,
      isPotty: fields.flag,
      hidden: fields.flag,
      sortOrder,
      isDefault: fields.flag,
    },
    RECORD,
  ),
  events: z.object(
    {
      id: fields.id,
      dogId: fields.id,
      categoryId: fields.id,
      occurredAt: instant,
      tzOffsetMin: fields.wholeNumber(-840, 840, 'minutes'),
      note: optional(fields.note),
      outcome: optional(fields.outcome),
      promptedAt: optional(instant),
      createdAt: instant,
      updatedAt: instant,
    },
    RECORD,
  ),
  photos: z.object(
    {
      id: fields.id,
      eventId: fields.id,
      localUri: text,
      width: pixels,
      height: pixels,
      createdAt: instant,
    },
    RECORD,
  ),
  reminders: reminder,
};

export const SETTINGS_RULES: z.ZodMiniType<BackupSettings> = z.object(
  {
    theme: optional(z.enum(THEME_CHOICES, 'Must be "system", "light" or "dark".')),
    activeDogId: optional(fields.id),
  },
  RECORD,
);
