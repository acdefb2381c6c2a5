import NetInfo from '@react-native-community/netinfo';
import { act, screen } from '@testing-library/react-native';

import { buyPremium, STORE_PATIENCE_MS } from '@/lib/actions/premium';
import { billing } from '@/lib/device/local-billing';

import { button, killApp, load, rows, startApp, tap, wait } from '../support/phone';
import { dog, exportFile, TWO_DOGS } from '../support/records';

const isPremium = async () => (await rows('SELECT * FROM entitlements WHERE active')).length === 1;

afterEach(() => billing.setMood('granted'));

test('the Paywall says that it charges nothing, and Buy turns Premium on', async () => {
  await startApp({ file: exportFile(), path: '/paywall' });
  expect(screen.getByText(/test purchase. It charges nothing/)).toBeOnTheScreen();
  await tap(button('Restore'));
  expect(screen.getByText('There is no purchase to restore.')).toBeOnTheScreen();
  await tap(button('Buy'));
  expect(await isPremium()).toBe(true);
});

describe.each([
  ['refused', /refused/],
  ['offline', /can’t be reached/],
  ['slow', /took too long/],
])('when the store is %s', (mood, message) => {
  test('buying shows an error and changes nothing', async () => {
    billing.setMood(mood);
    await startApp({ file: exportFile(), path: '/paywall' });
    await tap(button('Buy'));
    await wait(STORE_PATIENCE_MS);
    expect(screen.getByText(message)).toBeOnTheScreen();
    expect(button('Buy')).toBeEnabled();
    expect(await isPremium()).toBe(false);
  });

  test('the launch check and Restore keep the last known state', async () => {
    await load(exportFile());
    await buyPremium();
    await billing.refund();
    billing.setMood(mood);
    await startApp({ path: '/settings' });
    await tap(button('Restore purchase'));
    await wait(STORE_PATIENCE_MS);
    expect(screen.getByText(message)).toBeOnTheScreen();
    expect(await isPremium()).toBe(true);
  });
});

test('without a network the store isn’t asked', async () => {
  await startApp({ file: exportFile(), path: '/paywall' });
  NetInfo.fetch.mockResolvedValueOnce({ isConnected: false });
  await tap(button('Buy'));
  expect(screen.getByText(/You’re offline/)).toBeOnTheScreen();
  expect((await billing.getEntitlement()).active).toBe(false);
});

test.each(['open', 'closed'])(
  'a refund while the app is %s ends Premium and deletes nothing',
  async (state) => {
    await load(exportFile({ dogs: [...TWO_DOGS, dog({ id: 'otis' })] }));
    await buyPremium();
    await startApp();
    if (state === 'closed') await killApp();
    await act(billing.refund);
    await (state === 'closed' ? startApp() : wait());
    expect(await isPremium()).toBe(false);
    expect(await rows('SELECT * FROM dogs WHERE NOT archived')).toHaveLength(3);
  },
);
