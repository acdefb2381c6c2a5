/** The records that the app stores. */

/** Milliseconds since 1970, UTC. */
export type Instant = number;
/** A calendar day, `YYYY-MM-DD`. Days sort as text. */
export type Day = string;
/** A time of day, `HH:mm`. */
export type TimeOfDay = string;

export type Dog = {
  id: string;
  name: string;
  birthDate: Day | null;
  /** A file name in the photo store, never a path: the iOS container moves on update. */
  photoUri: string | null;
  archived: boolean;
  createdAt: Instant;
  sortOrder: number;
};

export type Category = {
  id: string;
  name: string;
  /** A Lucide icon name. */
  icon: string;
  /** The colour as drawn in the light theme. */
  color: string;
  isPotty: boolean;
  hidden: boolean;
  sortOrder: number;
  isDefault: boolean;
};

export type Outcome = 'success' | 'accident';

/** An instant, and the offset of the place where it happened in minutes east of UTC. */
export type Moment = { occurredAt: Instant; tzOffsetMin: number };

export type CareEvent = Moment & {
  id: string;
  dogId: string;
  categoryId: string;
  note: string | null;
  outcome: Outcome | null;
  /** The fire time of the notification whose "Log now" made this event. */
  promptedAt: Instant | null;
  createdAt: Instant;
  updatedAt: Instant;
};

export type Photo = {
  id: string;
  eventId: string;
  /** A file name in the photo store. */
  localUri: string;
  width: number;
  height: number;
  createdAt: Instant;
};

/** A picture that was picked and resized but is not in the photo store yet. */
export type FreshPicture = { uri: string; width: number; height: number };

export type EventWithPhotos = CareEvent & { photos: Photo[] };

export type ReminderType = 'interval' | 'daily' | 'afterEvent';

/** What the owner decides about a reminder. All of it is exported. */
export type Reminder = {
  id: string;
  dogId: string;
  categoryId: string;
  title: string;
  type: ReminderType;
  enabled: boolean;
  intervalMin: number | null;
  activeFrom: TimeOfDay | null;
  activeTo: TimeOfDay | null;
  dailyTimes: TimeOfDay[] | null;
  afterMin: number | null;
  /** After event: the category to follow, when it is not the reminder's own. */
  triggerCategoryId: string | null;
  /** Daily: repeat every this many days from `startDate`. */
  everyDays: number | null;
  startDate: Day | null;
  /** Daily: the last day that fires. */
  endDate: Day | null;
  skipIfLogged: boolean;
  /** When the schedule took effect. Earlier times are never due. */
  armedAt: Instant | null;
  /** When the owner last skipped it. */
  skippedAt: Instant | null;
};

/** What this device has arranged for a reminder. None of it is exported. */
export type Delivery = {
  nextFireAt: Instant | null;
  notificationIds: string[];
  snoozedUntil: Instant | null;
};

export type Entitlement = {
  productId: string;
  active: boolean;
  purchasedAt: Instant | null;
  lastCheckedAt: Instant;
};

export const THEME_CHOICES = ['system', 'light', 'dark'] as const;
export type ThemeChoice = (typeof THEME_CHOICES)[number];

/** The dogs and categories, in the owner's order, and which dog is selected. */
export type Roster = { dogs: Dog[]; categories: Category[]; activeDogId: string | null };
