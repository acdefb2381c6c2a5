import { fireEvent, screen, within } from '@testing-library/react-native';

import { read } from '@/lib/db/connection';
import { readDayView } from '@/lib/db/events';

import faults from '../support/native/faults';
import {
  button,
  comeBackAt,
  feed,
  load,
  rows,
  startApp,
  tap,
  tile,
  toast,
  wait,
} from '../support/phone';
import {
  AWKWARD_NAMES,
  BISCUIT,
  dog,
  event,
  exportFile,
  MEAL,
  MEDICATION,
  POTTY,
} from '../support/records';

test('a tile shows how long ago and at what time, and moves on each minute', async () => {
  await startApp({ file: exportFile({ events: [event(MEAL, '2027-01-06T12:45-05:00')] }) });
  expect(tile('Meal')).toHaveTextContent(/last: 2h 15m ago12:45 PM/);
  await wait(60_000);
  expect(tile('Meal')).toHaveTextContent(/last: 2h 16m ago/);
  await comeBackAt('2027-01-08T12:45-05:00');
  expect(tile('Meal')).toHaveTextContent(/last: Jan 6/);
});

test('left open over midnight, the date and feed roll over and a tap logs to the new day', async () => {
  const file = exportFile({ events: [event(POTTY, '2027-01-31T23:59-05:00')] });
  await startApp({ file, now: '2027-01-31T23:59-05:00' });
  expect(feed()).toHaveLength(1);
  await wait(120_000);
  expect(screen.getByText('Monday · Feb 1')).toBeOnTheScreen();
  expect(screen.getByText('No events yet today – tap a tile to log one.')).toBeOnTheScreen();
  expect(tile('Potty')).toHaveTextContent(/last: 2m ago/);
  await tap(tile('Meal'));
  expect(await rows('SELECT localDay FROM events ORDER BY occurredAt')).toEqual([
    { localDay: '2027-01-31' },
    { localDay: '2027-02-01' },
  ]);
  expect(feed()).toHaveLength(1);
});

test.each([
  ['Potty', 300, 1],
  ['Potty', 500, 2],
  ['Meal', 100, 2],
])('Potty, then %s %i ms later, logs %i', async (second, gap, count) => {
  await startApp({ file: exportFile() });
  await tap(tile('Potty'));
  await wait(gap);
  await tap(tile(second));
  expect(feed()).toHaveLength(count);
});

test('the toast stays for 5 seconds', async () => {
  await startApp({ file: exportFile() });
  await tap(tile('Water'));
  await wait(4999);
  expect(toast()).toHaveTextContent(/Water logged for Biscuit/);
  await wait(1);
  expect(screen.queryByTestId('toast')).toBeNull();
});

test.each([
  ['toast', 'Success', /Praise at once/],
  ['feed-row', 'Accident', /Never scold/],
])('the %s rates a potty break as %s and gives advice', async (place, answer, advice) => {
  await startApp({ file: exportFile() });
  await tap(tile('Potty'));
  expect(await rows('SELECT outcome FROM events')).toEqual([{ outcome: null }]);
  await tap(within(screen.getByTestId(place)).getByRole('button', { name: answer }));
  expect(await rows('SELECT outcome FROM events')).toEqual([{ outcome: answer.toLowerCase() }]);
  expect(toast()).toHaveTextContent(advice);
  expect(button(`Potty, 3:00 PM, ${answer}`)).toBeOnTheScreen();
});

test('a second dose within the hour is logged, and the toast names the first', async () => {
  await startApp({ file: exportFile({ events: [event(MEDICATION, '2027-01-06T14:20-05:00')] }) });
  await tap(tile('Medication'));
  expect(feed()).toHaveLength(2);
  expect(toast()).toHaveTextContent(/Also logged at 2:20 PM, 40m earlier\.Undo/);
  await comeBackAt('2027-01-06T16:01-05:00');
  await tap(tile('Medication'));
  expect(toast()).not.toHaveTextContent(/Also logged/);
});

test('a failed write says so and never shows as logged', async () => {
  await startApp({ file: exportFile() });
  faults.failWhen((step) => step === 'COMMIT');
  await tap(tile('Meal'));
  expect(toast()).toHaveTextContent(/Couldn’t save/);
  expect(tile('Meal')).toHaveTextContent(/Never/);
  expect(await rows('SELECT * FROM events')).toEqual([]);
});

test('an event from another zone keeps its own clock time, marked', async () => {
  await startApp({ file: exportFile({ events: [event(MEAL, '2027-01-06T08:00+05:30')] }) });
  expect(feed()[0]).toHaveTextContent(/8:00 AM UTC\+5:30/);
});

test('a screen reader reaches the editor without a long press', async () => {
  await startApp({ file: exportFile() });
  fireEvent(tile('Walk'), 'accessibilityAction', { nativeEvent: { actionName: 'longpress' } });
  await wait();
  expect(screen.getByRole('radio', { name: 'Walk' })).toBeChecked();
});

test('a long day shows its newest events, and the rest on request', async () => {
  const events = Array.from({ length: 61 }, () => event(MEAL, '2027-01-06T09:00-05:00'));
  await startApp({ file: exportFile({ events }) });
  expect(feed()).toHaveLength(60);
  await tap(screen.getByText('Show earlier events'));
  expect(feed()).toHaveLength(61);
});

test.each(AWKWARD_NAMES)('a dog named %s is shown as typed', async (name) => {
  await startApp({ file: exportFile({ dogs: [dog({ name })] }) });
  expect(screen.getByText(`Good afternoon, ${name}.`)).toBeOnTheScreen();
});

test('Today reads through indexes alone, however long the history', async () => {
  await load(exportFile());
  const plan = await read(async (sql) => {
    let steps;
    const explain = async (source, ...values) => (
      (steps = await sql.all(`EXPLAIN QUERY PLAN ${source}`, ...values)),
      []
    );
    await readDayView({ ...sql, all: explain }, BISCUIT, '2027-01-06', 60);
    return steps.map(({ detail }) => detail).filter((detail) => /\b(events|photos)\b/.test(detail));
  });
  expect(plan.length).toBeGreaterThan(3);
  for (const step of plan)
    expect(step).toMatch(
      /^SEARCH .*\((dogId=\? AND localDay=\?|categoryId=\? AND dogId=\?|rowid=\?|eventId=\?)\)$/,
    );
});
