import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { AccessibilityInfo, BackHandler, Platform } from 'react-native';

import { readDayCounts, readEventsOfDays } from '@/lib/db/calendar';
import { read } from '@/lib/db/connection';

import faults from '../support/native/faults';
import { button, load, rows, startApp, tap, tile, wait } from '../support/phone';
import { BISCUIT, event, exportFile, MEAL, POTTY } from '../support/records';

const file = exportFile({ events: [event(MEAL, '2027-01-05T08:00-05:00')] });
const TODAY = '/calendar?day=2027-01-06';
const period = () => screen.getByTestId('calendar-period');
const column = (day: string) => within(screen.getByTestId(`timeline-day-${day}`));
const readsDays = (step: string) => /localDay BETWEEN \? AND \?($| GROUP BY localDay)/.test(step);

test('the grid pages, and a day opens its timeline', async () => {
  await startApp({ file, path: '/calendar' });
  await tap(button('Previous month'));
  expect(button('Tuesday, December 1, 2026. No events')).toBeOnTheScreen();
  await tap(button('Go to today'));
  await tap(button('Tuesday, January 5, 2027. 1 event: Meal'));
  expect(column('2027-01-05').getByTestId('timeline-event')).toHaveAccessibleName('Meal, 8:00 AM');
});

test('a tap on an empty slot starts an event at that time', async () => {
  await startApp({ file: exportFile(), path: TODAY });
  const slots = column('2027-01-04').getByTestId('timeline-slots', { includeHiddenElements: true });
  fireEvent.press(slots, { nativeEvent: { locationY: 22 + 9.5 * 44 } });
  await wait();
  await tap(button('Save'));
  expect(await rows('SELECT occurredAt FROM events')).toEqual([
    { occurredAt: Date.parse('2027-01-04T09:30-05:00') },
  ]);
});

test('a sideways swipe turns the page, and a steep one is left to scroll', async () => {
  await startApp({ file, path: TODAY });
  const { props } = screen.getByTestId('calendar-page');
  const at = (pageX: number, pageY: number) => ({ nativeEvent: { pageX, pageY } });
  props.onStartShouldSetResponderCapture(at(100, 400));
  expect(props.onMoveShouldSetResponderCapture(at(130, 440))).toBe(false);
  expect(props.onMoveShouldSetResponderCapture(at(130, 405))).toBe(true);
  act(() => props.onResponderRelease(at(200, 410)));
  await wait();
  expect(period()).toHaveTextContent('Jan 1 – 3');
});

test('left open over midnight, a week moves on with today', async () => {
  await startApp({ file, path: '/calendar?span=7', now: '2027-01-31T23:59-05:00' });
  await wait(120_000);
  expect(period()).toHaveTextContent('Jan 26 – Feb 1');
  expect(column('2027-02-01').getByTestId('timeline-now')).toBeOnTheScreen();
});

test('a screen reader gets the list, until the owner chooses otherwise', async () => {
  AccessibilityInfo.isScreenReaderEnabled.mockResolvedValueOnce(true);
  await startApp({ file, path: TODAY });
  expect(screen.getByTestId('timeline-list')).toBeOnTheScreen();
  expect(button('Meal, 8:00 AM')).toBeOnTheScreen();
  await tap(button('Show as a timeline'));
  expect(screen.getByTestId('timeline')).toBeOnTheScreen();
});

test('only Android’s back button leads from the days to their month', async () => {
  const listen = jest.spyOn(BackHandler, 'addEventListener');
  await startApp({ file, path: '/calendar' });
  listen.mockClear();
  await tap(screen.getByTestId('calendar-day-2026-12-28'));
  act(() => void listen.mock.lastCall?.[1]());
  await wait();
  expect(period()).toHaveTextContent(
    Platform.OS === 'android' ? 'December 2026' : 'Dec 27 – 29, 2026',
  );
  listen.mockRestore();
});

test('a failed read says so, and Retry reads again', async () => {
  await startApp({ file, path: '/calendar' });
  faults.failWhen(readsDays);
  await tap(screen.getByTestId('calendar-day-2027-01-04'));
  expect(screen.getByText('Couldn’t read these days.')).toBeOnTheScreen();
  faults.failWhen(null);
  await tap(button('Retry'));
  expect(screen.getByTestId('timeline-event')).toBeOnTheScreen();
});

test('a change of span reads nothing, and neither does a log while the tab is hidden', async () => {
  await startApp({ file, path: TODAY });
  const steps: string[] = [];
  faults.failWhen((step) => void steps.push(step));
  await tap(screen.getByRole('radio', { name: '14 days' }));
  await tap(screen.getByRole('tab', { name: 'Today' }));
  await tap(tile('Potty'));
  expect(steps).toContain('COMMIT');
  expect(steps.filter(readsDays)).toEqual([]);
});

test('both reads search the index for their days alone', async () => {
  const events = ['04', '05', '06'].map((day) => event(POTTY, `2027-01-${day}T23:30-05:00`));
  await load(exportFile({ events }));
  for (const reader of [readDayCounts, readEventsOfDays]) {
    const args = [BISCUIT, '2027-01-05', '2027-01-05'];
    expect(await read((sql) => reader(sql, ...args))).toHaveLength(1);
    let plan;
    const explain =
      (sql) =>
      async (source, ...values) => {
        plan = JSON.stringify(await sql.all(`EXPLAIN QUERY PLAN ${source}`, ...values));
        return [];
      };
    await read((sql) => reader({ all: explain(sql) }, ...args));
    expect(plan).toContain('INDEX eventsByDay (dogId=? AND localDay>? AND localDay<?)');
    expect(plan).not.toContain('SCAN');
  }
});
