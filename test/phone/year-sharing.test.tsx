import fs from 'node:fs';

import { fireEvent, screen } from '@testing-library/react-native';
import { shareAsync } from 'expo-sharing';
import { Platform, StyleSheet } from 'react-native';
import { captureRef } from 'react-native-view-shot';

import { CAPTURE_PATIENCE_MS } from '@/components/year/poster/poster-capture';

import disk from '../support/native/disk';
import { button, tap, wait } from '../support/phone';
import { dog } from '../support/records';
import { card, keepFile, openYear } from '../support/year';

jest.mock('react-native-view-shot', () => ({ captureRef: jest.fn(async () => 'UE5H') }));

const FRAMES = 100;
const hiddenPhoto = () =>
  screen.getAllByTestId('poster-photo', { includeHiddenElements: true }).at(-1);

async function openPreview(parts = {}) {
  await openYear(parts);
  await tap(button('Share'));
  expect(screen.getByTestId('paywall')).toHaveTextContent('Share your dog’s year');
  expect(screen.queryByTestId('year-preview')).toBeNull();
  await tap(button('Buy'));
  await tap(button('Share'));
}

async function press(label: string) {
  await tap(button(label));
  await wait(FRAMES);
}

test('after the Paywall and a preview, a 1080×1350 PNG in the cache goes to the share sheet', async () => {
  await openPreview();
  expect(screen.getByLabelText(/^Biscuit, 2026 in review\. 4 events logged/)).toBeOnTheScreen();
  expect(card('preview')).not.toHaveTextContent(/private/);
  expect(captureRef).not.toHaveBeenCalled();

  await press('Share image');
  // The screen has 3 pixels to a point.
  const [[view, options]] = captureRef.mock.calls;
  expect(StyleSheet.flatten(view.props.style)).toEqual({ width: 360, height: 450 });
  const size = Platform.OS === 'ios' ? { width: 360, height: 450 } : { width: 1080, height: 1350 };
  expect(options).toEqual({ result: 'base64', ...size });
  const path = `${disk.cache}/biscuit-2026.png`;
  expect(shareAsync.mock.calls).toEqual([
    [`file://${path}`, { mimeType: 'image/png', UTI: 'public.png' }],
  ]);
  expect(fs.statSync(path).size).toBeGreaterThan(0);
});

test.each([
  ['load', { source: { width: 4, height: 3 } }],
  ['error', { error: 'Not a picture' }],
])('the capture waits for the photo’s %s', async (name, nativeEvent) => {
  await keepFile('dog.jpg');
  await openPreview({ dogs: [dog({ photoUri: 'dog.jpg' })] });
  await press('Share image');
  expect(captureRef).not.toHaveBeenCalled();
  fireEvent(hiddenPhoto(), name, { nativeEvent });
  await wait(FRAMES);
  expect(shareAsync).toHaveBeenCalledTimes(1);
});

test('a photo with no file doesn’t hold it up', async () => {
  await openPreview({ dogs: [dog({ photoUri: 'gone.jpg' })] });
  await press('Share image');
  expect(shareAsync).toHaveBeenCalledTimes(1);
});

test('a photo that never loads ends in Retry', async () => {
  await keepFile('dog.jpg');
  await openPreview({ dogs: [dog({ photoUri: 'dog.jpg' })] });
  await press('Share image');
  await wait(CAPTURE_PATIENCE_MS);
  expect(button('Retry')).toBeEnabled();
  expect(shareAsync).not.toHaveBeenCalled();
});

test.each([
  ['capture', captureRef, /Couldn’t make the image/],
  ['share sheet', shareAsync, /Couldn’t share the image/],
])('a failed %s says so, and Retry works', async (_, step, message) => {
  await openPreview();
  step.mockRejectedValueOnce(new Error('Planted failure'));
  await press('Share image');
  expect(screen.getByText(message)).toBeOnTheScreen();
  shareAsync.mockClear();
  await press('Retry');
  expect(shareAsync).toHaveBeenCalledTimes(1);
  expect(screen.queryByText(message)).toBeNull();
});

test('closing the preview during a capture shares nothing', async () => {
  await openPreview();
  let finish;
  captureRef.mockReturnValueOnce(new Promise((resolve) => (finish = resolve)));
  await press('Share image');
  await tap(screen.UNSAFE_getByProps({ title: 'Share this year' }), 'close');
  finish('UE5H');
  await wait(FRAMES);
  expect(shareAsync).not.toHaveBeenCalled();
});
