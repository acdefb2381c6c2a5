import { screen, within } from '@testing-library/react-native';

import disk from '../../support/native/disk';
import { button, rows, startApp, tap } from '../../support/phone';
import { event, exportFile, WALK } from '../../support/records';

const files = () => disk.files(`${disk.document}/photos`);
const thumbnailIn = (testID: string) =>
  JSON.stringify(within(screen.getByTestId(testID)).getByTestId('thumbnail').props.source);

test('8. Photo', async () => {
  await startApp({ file: exportFile({ events: [event(WALK, '2027-01-06T14:00-05:00')] }) });
  await tap(button('Walk, 2:00 PM'));
  await tap(button('Library'));
  await tap(button('Save'));
  expect(files()).toHaveLength(1);
  expect(thumbnailIn('feed-row')).toContain(files()[0]);

  await tap(screen.getByRole('tab', { name: 'Calendar' }));
  await tap(screen.getByTestId('calendar-day-2027-01-06'));
  expect(thumbnailIn('timeline-event')).toContain(files()[0]);

  await tap(button('Walk, 2:00 PM, 1 photo'));
  await tap(button('Delete'));
  await tap(screen.getAllByRole('button', { name: 'Delete' }).at(-1));
  expect(screen.getByTestId('timeline-day-2027-01-06')).toBeOnTheScreen();
  expect(screen.queryByTestId('timeline-event')).toBeNull();
  expect(await rows('SELECT * FROM photos')).toEqual([]);
  expect(files()).toEqual([]);
});
