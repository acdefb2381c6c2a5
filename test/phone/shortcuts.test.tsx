import { act, screen } from '@testing-library/react-native';

import { DEFAULT_CATEGORIES } from '@/lib/rules/category-set';

import { openLink, pressQuickAction, quickActions } from '../support/native/links';
import { button, feed, killApp, rows, startApp, tap, toast, wait } from '../support/phone';
import { BISCUIT, dog, exportFile, MEAL, MOCHI, TWO_DOGS, WALK } from '../support/records';

const LINK = `app://log?dog=${BISCUIT}&category=${MEAL}`;

async function open(url: string) {
  await act(async () => openLink(url));
  await wait();
}

test('a link to the open app logs once and shows Today, also after the screens remount', async () => {
  const app = await startApp({ file: exportFile(), path: '/settings' });
  await open(LINK);
  expect(app.getPathname()).toBe('/');
  expect(toast()).toHaveTextContent(/Meal logged for Biscuit/);
  await killApp();
  await startApp();
  expect(feed()).toHaveLength(1);
  await open(LINK);
  expect(feed()).toHaveLength(2);
});

test.each([
  [`app://log?category=${MEAL}`, /must name one dog/],
  [`${LINK}&category=${WALK}`, /must name one category/],
  [`app://log?dog=%E0%A4%A&category=${MEAL}`, /that dog isn’t in the app/],
  [`app://log?dog=${BISCUIT}&category=gone`, /that category isn’t in the app/],
  [`app://log?dog=${MOCHI}&category=${MEAL}`, /Mochi is archived/],
  [`app://log?dog=${BISCUIT}&category=${WALK}`, /Walk is hidden/],
])('%s writes nothing and says why', async (url, why) => {
  const categories = DEFAULT_CATEGORIES.map((each) => ({ ...each, hidden: each.id === WALK }));
  await startApp({
    file: exportFile({ dogs: [dog(), { ...TWO_DOGS[1], archived: true }], categories }),
  });
  await open(url);
  expect(toast()).toHaveTextContent(why);
  expect(await rows('SELECT * FROM events')).toEqual([]);
});

test('a link into an empty app says why, and onboarding stays', async () => {
  openLink(LINK);
  await startApp({ path: LINK });
  expect(toast()).toHaveTextContent(/that dog isn’t in the app/);
  expect(screen.getByTestId('onboarding-name')).toBeOnTheScreen();
});

test('quick actions follow the active dog’s first tiles, and log once, warm or cold', async () => {
  await startApp({ file: exportFile({ dogs: TWO_DOGS }) });
  await tap(button('Biscuit, switch dog'));
  await tap(screen.getByRole('radio', { name: 'Mochi' }));
  const [actions] = quickActions.setItems.mock.lastCall;
  expect(actions.map(({ title }) => title)).toEqual(
    ['Potty', 'Meal', 'Water', 'Medication'].map((name) => `Log ${name} for Mochi`),
  );
  await act(async () => pressQuickAction(actions[1]));
  await wait();
  expect(feed()).toHaveLength(1);

  quickActions.initial = actions[2];
  for (let starts = 0; starts < 2; starts++) {
    await killApp();
    await startApp();
  }
  expect(feed()).toHaveLength(2);
});
