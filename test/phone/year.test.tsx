import { fireEvent, screen } from '@testing-library/react-native';

import faults from '../support/native/faults';
import { button, comeBackAt, killApp, startApp, tap } from '../support/phone';
import { dog, event, exportFile, MEAL, MOCHI, photo, TWO_DOGS, WALK } from '../support/records';
import { card, EVENTS, keepFile, openYear } from '../support/year';

const MOCHIS = [9, 10, 11].map((hour) =>
  event(WALK, `2026-05-05T${hour + 3}:00-04:00`, { dogId: MOCHI }),
);

const pick = (name: string) => tap(screen.getByRole('radio', { name }));

describe('the page', () => {
  test('has the six cards, with the streak’s dates and the rate’s basis', async () => {
    await openYear({ photos: [photo(EVENTS[0].id), photo(EVENTS[3].id)] });
    expect(card('total')).toHaveTextContent('4');
    expect(card('top')).toHaveTextContent('Potty3Meal1');
    expect(card('busiest')).toHaveTextContent('Mar 14');
    expect(card('streak')).toHaveTextContent('2 days');
    expect(card('photos')).toHaveTextContent('2');
    expect(card('success')).toHaveTextContent('50%');
    expect(screen.getByText('Mar 14 – Mar 15')).toBeOnTheScreen();
    expect(screen.getByText('1 of 2 rated, 1 not rated')).toBeOnTheScreen();
  });

  test('gives each graphic in words, and leaves out what the data can’t support', async () => {
    await openYear();
    expect(screen.getByLabelText('March: 3 events on 2 days')).toBeOnTheScreen();
    expect(screen.getByLabelText('April: no events')).toBeOnTheScreen();
    expect(screen.getByLabelText(/^Events by month\. March 3 events/)).toBeOnTheScreen();
    await tap(button('Show each month'));
    expect(screen.getByText('July')).toBeOnTheScreen();
    expect(screen.queryByText(/House-training|Milestones|In pictures/)).toBeNull();
  });

  test('an empty year says so, can’t be shared, and offers the year before', async () => {
    await startApp({ file: exportFile({ events: EVENTS }), path: '/year' });
    expect(screen.getByText('No events this year')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Share' })).toBeNull();
    await tap(button('See 2026'));
    expect(card('total')).toHaveTextContent('4');
  });

  test('compares a year in progress with the same days of the last', async () => {
    const events = ['2026-01-06', '2026-01-07', '2027-01-01', '2027-01-02', '2027-01-03'].map(
      (day) => event(MEAL, `${day}T08:00-05:00`),
    );
    await openYear({ events });
    await pick('2027');
    expect(screen.getByText('2027 so far')).toBeOnTheScreen();
    expect(screen.getByText('2 more events than by this day in 2026')).toBeOnTheScreen();
  });

  test('shows any dog, archived or not, or all together', async () => {
    const dogs = [dog(), { ...TWO_DOGS[1], archived: true }];
    await openYear({ dogs, events: [...EVENTS, ...MOCHIS] });
    await pick('Mochi (archived)');
    expect(card('total')).toHaveTextContent('3');
    expect(card('success')).toHaveTextContent('–');
    await tap(button(/Busiest day/));
    expect(screen.getByText(/Unarchive the dog/)).toBeOnTheScreen();
    await tap(button('Cancel'));
    await pick('All dogs');
    expect(card('total')).toHaveTextContent('7');
    expect(screen.getByText('Biscuit and Mochi')).toBeOnTheScreen();
  });

  test('the busiest day opens in the calendar, for the dog whose day it was', async () => {
    const app = await openYear({ dogs: TWO_DOGS, events: [...EVENTS, ...MOCHIS] }, '&dog=all');
    await tap(button(/Busiest day/));
    expect(app.getPathnameWithParams()).toBe('/calendar?day=2026-05-05');
    expect(button('Mochi, switch dog')).toBeOnTheScreen();
    expect(screen.getByTestId('toast')).toHaveTextContent(/Switched to Mochi/);
  });

  test('the mosaic has no place for a photo whose file is missing or unreadable', async () => {
    const photos = [0, 1, 2].map(() => photo(EVENTS[3].id));
    for (const { localUri } of photos.slice(1)) await keepFile(localUri);
    await openYear({ photos });
    const places = () => screen.getAllByTestId('year-mosaic-photo');
    expect(card('photos')).toHaveTextContent('3');
    expect(places()).toHaveLength(2);
    fireEvent(places()[0].findByProps({ cachePolicy: 'memory' }), 'error', {});
    expect(places()).toHaveLength(1);
    await tap(places()[0]);
    expect(screen.getByLabelText('The photo, full size')).toBeOnTheScreen();
  });

  test('a failed read says so, and Retry reads again', async () => {
    await startApp({ file: exportFile({ events: EVENTS }), path: '/year' });
    faults.failWhen(() => true);
    await pick('2026');
    expect(screen.getByText('Couldn’t read this year’s events.')).toBeOnTheScreen();
    faults.failWhen(null);
    await tap(button('Retry'));
    expect(card('total')).toHaveTextContent('4');
  });
});

describe('the banner', () => {
  const banner = () => screen.queryByTestId('year-banner');
  const file = exportFile({ events: EVENTS });

  test.each(['2026-12-01T00:00-05:00', '2027-01-31T23:58-05:00'])(
    'opens 2026 at %s',
    async (now) => {
      await startApp({ file, now });
      await tap(button(/2026 in review/));
      expect(card('total')).toHaveTextContent('4');
    },
  );

  test.each([
    ['in November', '2026-11-30T23:58-05:00'],
    ['in February', '2027-02-01T00:00-05:00'],
    ['for a year with no events', '2027-12-10T12:00-05:00'],
  ])('stays away %s', async (_, now) => {
    await startApp({ file, now });
    expect(screen.getByTestId('tile-Potty')).toBeOnTheScreen();
    expect(banner()).toBeNull();
  });

  test('once dismissed, stays away until the next season', async () => {
    const events = [...EVENTS, event(MEAL, '2027-01-02T08:00-05:00')];
    await startApp({ file: exportFile({ events }) });
    await tap(button('Dismiss for this season'));
    expect(banner()).toBeNull();
    await killApp();
    await startApp({ now: '2027-01-20T12:00-05:00' });
    expect(banner()).toBeNull();
    await comeBackAt('2027-12-01T12:00-05:00');
    expect(banner()).toHaveTextContent(/2027 in review/);
  });
});
