/**
 * The schema's history. Entry N takes a database from version N to N + 1. A released entry never
 * changes: append another, and keep a fixture of the version before it.
 */
export const MIGRATIONS: readonly string[] = [
  `
  CREATE TABLE dogs (
    id TEXT PRIMARY KEY NOT NULL,
    name TEXT NOT NULL CHECK (name <> ''),
    birthDate TEXT CHECK (birthDate IS date(birthDate)),
    photoUri TEXT,
    archived INTEGER NOT NULL CHECK (archived IN (0, 1)),
    createdAt INTEGER NOT NULL,
    sortOrder INTEGER NOT NULL
  ) STRICT;

  CREATE TABLE categories (
    id TEXT PRIMARY KEY NOT NULL,
    name TEXT NOT NULL CHECK (name <> ''),
    icon TEXT NOT NULL,
    color TEXT NOT NULL CHECK (color LIKE '#______'),
    isPotty INTEGER NOT NULL CHECK (isPotty IN (0, 1)),
    hidden INTEGER NOT NULL CHECK (hidden IN (0, 1)),
    sortOrder INTEGER NOT NULL,
    isDefault INTEGER NOT NULL CHECK (isDefault IN (0, 1))
  ) STRICT;

  CREATE TABLE events (
    id TEXT PRIMARY KEY NOT NULL,
    dogId TEXT NOT NULL REFERENCES dogs (id),
    categoryId TEXT NOT NULL REFERENCES categories (id),
    occurredAt INTEGER NOT NULL,
    tzOffsetMin INTEGER NOT NULL CHECK (tzOffsetMin BETWEEN -840 AND 840),
    note TEXT,
    outcome TEXT CHECK (outcome IN ('success', 'accident')),
    promptedAt INTEGER,
    createdAt INTEGER NOT NULL,
    updatedAt INTEGER NOT NULL,
    localDay TEXT NOT NULL
      GENERATED ALWAYS AS (date(occurredAt / 1000 + tzOffsetMin * 60, 'unixepoch')) STORED
  ) STRICT;
  CREATE INDEX eventsByCategory ON events (categoryId, dogId, occurredAt);
  CREATE INDEX eventsByDay ON events (dogId, localDay, categoryId, outcome);

  CREATE TABLE photos (
    id TEXT PRIMARY KEY NOT NULL,
    eventId TEXT NOT NULL REFERENCES events (id) ON DELETE CASCADE,
    localUri TEXT NOT NULL,
    width INTEGER NOT NULL CHECK (width > 0),
    height INTEGER NOT NULL CHECK (height > 0),
    createdAt INTEGER NOT NULL
  ) STRICT;
  CREATE INDEX photosByEvent ON photos (eventId, createdAt);

  CREATE TABLE reminders (
    id TEXT PRIMARY KEY NOT NULL,
    dogId TEXT NOT NULL REFERENCES dogs (id),
    categoryId TEXT NOT NULL REFERENCES categories (id) ON DELETE CASCADE,
    title TEXT NOT NULL CHECK (title <> ''),
    type TEXT NOT NULL CHECK (type IN ('interval', 'daily', 'afterEvent')),
    enabled INTEGER NOT NULL CHECK (enabled IN (0, 1)),
    intervalMin INTEGER CHECK (intervalMin BETWEEN 15 AND 720),
    activeFrom TEXT,
    activeTo TEXT,
    dailyTimes TEXT CHECK (json_array_length(dailyTimes) BETWEEN 1 AND 12),
    afterMin INTEGER CHECK (afterMin BETWEEN 5 AND 720),
    triggerCategoryId TEXT REFERENCES categories (id) ON DELETE CASCADE,
    everyDays INTEGER CHECK (everyDays BETWEEN 1 AND 365),
    startDate TEXT CHECK (startDate IS date(startDate)),
    endDate TEXT CHECK (endDate IS date(endDate)),
    skipIfLogged INTEGER NOT NULL CHECK (skipIfLogged IN (0, 1)),
    armedAt INTEGER,
    skippedAt INTEGER,
    nextFireAt INTEGER,
    notificationIds TEXT NOT NULL DEFAULT '[]',
    snoozedUntil INTEGER,
    CHECK (type <> 'interval' OR intervalMin IS NOT NULL),
    CHECK (type <> 'daily' OR dailyTimes IS NOT NULL),
    CHECK (type <> 'afterEvent' OR afterMin IS NOT NULL)
  ) STRICT;

  -- Notification responses that were acted on. Phones deliver them more than once.
  CREATE TABLE handledResponses (
    key TEXT PRIMARY KEY NOT NULL,
    handledAt INTEGER NOT NULL
  ) STRICT;

  CREATE TABLE entitlements (
    productId TEXT PRIMARY KEY NOT NULL,
    active INTEGER NOT NULL CHECK (active IN (0, 1)),
    purchasedAt INTEGER,
    lastCheckedAt INTEGER NOT NULL
  ) STRICT;

  CREATE TABLE settings (
    id INTEGER PRIMARY KEY CHECK (id = 1),
    activeDogId TEXT REFERENCES dogs (id)
  ) STRICT;
  INSERT INTO settings (id) VALUES (1);
  `,
];
