import { fireEvent, screen } from '@testing-library/react-native';
import { openSettings } from 'expo-linking';
import { Platform } from 'react-native';

import faults from '../support/native/faults';
import { picker, picture } from '../support/native/pictures';
import {
  button,
  choose,
  feed,
  rows,
  startApp,
  tap,
  tile,
  toast,
  type,
  wait,
} from '../support/phone';
import { event, exportFile, MEAL, MEDICATION, MOCHI, POTTY, TWO_DOGS } from '../support/records';
import { photoNames } from '../support/storage';

const stored = async () => (await rows('SELECT * FROM events ORDER BY createdAt DESC'))[0];
const edit = (one, options = {}) =>
  startApp({ file: exportFile({ events: [one] }), path: `/event?id=${one.id}`, ...options });

test('a forgotten event takes three touches, and a double Save saves once', async () => {
  await startApp({ file: exportFile() });
  await tap(tile('Walk'), 'longPress');
  await tap(button('−15 min'));
  fireEvent.press(button('Save'));
  await tap(button('Save'));
  expect(tile('Walk')).toHaveTextContent(/last: 15m ago/);
  expect(feed()).toHaveLength(1);
});

test('back-dating across the spring change takes the offset of that day', async () => {
  await startApp({ file: exportFile(), now: '2027-03-15T08:00-04:00', path: '/event' });
  await tap(button(/^Date:/));
  await choose('Day', '13');
  await tap(button('Save'));
  expect(await stored()).toMatchObject({
    occurredAt: Date.parse('2027-03-13T13:00Z'),
    tzOffsetMin: -300,
  });
});

test('with the clock set back, the tile reads 0m and the note can still be edited', async () => {
  const meal = event(MEAL, '2027-01-06T18:00:07.250-05:00');
  await edit(meal);
  await type('Note', '  <b>hi</b> ');
  await tap(button('Save'));
  expect(tile('Meal')).toHaveTextContent(/last: 0m ago/);
  const row = await stored();
  expect(row).toMatchObject({ note: '<b>hi</b>', occurredAt: Date.parse(meal.occurredAt) });
  expect(row.updatedAt).toBeGreaterThan(Date.parse(meal.updatedAt));
});

test('an event from a trip is edited on the clock of that place', async () => {
  await edit(event(MEAL, '2027-01-02T08:00+09:00'));
  await tap(button('Time: 8:00 AM UTC+9'));
  await choose('Minute', '15');
  await tap(button('Save'));
  expect(await stored()).toMatchObject({
    occurredAt: Date.parse('2027-01-02T08:15+09:00'),
    tzOffsetMin: 540,
  });
});

test('moving an event to a category without outcomes clears its own', async () => {
  await edit(event(POTTY, '2027-01-06T08:00-05:00', { outcome: 'accident' }));
  await tap(screen.getByRole('radio', { name: 'Meal' }));
  await tap(button('Save'));
  expect(await stored()).toMatchObject({ categoryId: MEAL, outcome: null });
});

test('a dose entered for another dog selects that dog and names the close dose', async () => {
  const events = [event(MEDICATION, '2027-01-06T14:50-05:00', { dogId: MOCHI })];
  await startApp({
    file: exportFile({ dogs: TWO_DOGS, events }),
    path: `/event?category=${MEDICATION}`,
  });
  await tap(screen.getByRole('radio', { name: 'Mochi' }));
  await tap(button('−30 min'));
  await tap(button('Save'));
  expect(toast()).toHaveTextContent(/logged for MochiAlso logged at 2:50 PM, 20m later/);
  expect(feed()).toHaveLength(2);
});

test('a note of 500 emoji fits, and one more gets a message and stays as typed', async () => {
  await startApp({ file: exportFile(), path: '/event' });
  await type('Note', '👨‍👩‍👧'.repeat(501));
  await tap(button('Save'));
  expect(screen.getByText('Use 500 characters or fewer.')).toBeOnTheScreen();
  expect(screen.getByLabelText('Note')).toHaveDisplayValue('👨‍👩‍👧'.repeat(501));
  await type('Note', '👨‍👩‍👧'.repeat(500));
  await tap(button('Save'));
  expect((await stored()).note).toBe('👨‍👩‍👧'.repeat(500));
});

test('photos are resized to 1600 px on the long edge, and a fifth is refused', async () => {
  await startApp({ file: exportFile(), path: '/event' });
  const assets = [
    picture(4000, 3000),
    picture(3000, 4000),
    picture(640, 480),
    picture(1600, 1600),
    picture(9, 9),
  ];
  picker.launchImageLibraryAsync.mockResolvedValueOnce({ assets });
  await tap(button('Library'));
  await tap(button('Save'));
  expect(screen.getByText('An event holds up to 4 photos.')).toBeOnTheScreen();
  await tap(button('Remove photo 5'));
  await tap(button('Save'));
  const sizes = await rows(`SELECT width || 'x' || height AS size FROM photos ORDER BY rowid`);
  expect(sizes.map(({ size }) => size)).toEqual(['1600x1200', '1200x1600', '640x480', '1600x1600']);
  expect(photoNames()).toHaveLength(4);

  await tap(button(/^Potty, 3:00 PM/));
  await tap(button('Remove photo 2'));
  await tap(button('Save'));
  expect(photoNames()).toHaveLength(3);
});

test('a denied camera explains itself and offers Settings', async () => {
  await startApp({ file: exportFile(), path: '/event' });
  picker.requestCameraPermissionsAsync.mockResolvedValueOnce({ granted: false });
  await tap(button('Camera'));
  expect(screen.getByText('The camera is off for this app')).toBeOnTheScreen();
  await tap(button('Open Settings'));
  expect(openSettings).toHaveBeenCalledTimes(1);
  expect(picker.launchCameraAsync).not.toHaveBeenCalled();
});

const onAndroid = Platform.OS === 'android' ? test : () => {};

onAndroid('a photo taken while Android ended the app comes back in a new event', async () => {
  picker.getPendingResultAsync.mockResolvedValueOnce({ assets: [picture(800, 600)] });
  await startApp({ file: exportFile() });
  await wait();
  await tap(button('Save'));
  expect(photoNames()).toHaveLength(1);
});

test('a failed save says so, keeps the form, and can be tried again', async () => {
  await startApp({ file: exportFile(), path: '/event' });
  await type('Note', 'Kept');
  faults.failWhen((step) => step === 'COMMIT');
  await tap(button('Save'));
  expect(screen.getByText(/Couldn’t save/)).toBeOnTheScreen();
  faults.failWhen(null);
  await tap(button('Save'));
  expect(await rows('SELECT note FROM events')).toEqual([{ note: 'Kept' }]);
});

test('a link to a deleted event says so', async () => {
  await startApp({ file: exportFile(), path: '/event?id=gone' });
  expect(screen.getByText('This event has been deleted.')).toBeOnTheScreen();
});
