/** Turns a view into a PNG of an exact size, and hands it to the system's share sheet. */
import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { PixelRatio, Platform } from 'react-native';
import type { View } from 'react-native';
import { captureRef } from 'react-native-view-shot';

export type Pixels = { width: number; height: number };

export type ViewImage = {
  /** The layout length of one pixel of the image. A view laid out by it is captured sharp. */
  pixel: () => number;
  /** Resolves to the PNG in base64. */
  capture: (view: View, size: Pixels) => Promise<string>;
  handOver: (name: string, png: string) => Promise<void>;
  /** What handing over is called here. */
  verb: string;
};

export const viewImage: ViewImage = {
  pixel: () => 1 / PixelRatio.get(),
  async capture(view, { width, height }) {
    // iOS takes the size in points and multiplies it by the screen's scale. Android takes pixels.
    const scale = Platform.OS === 'ios' ? PixelRatio.get() : 1;
    // Not a temporary file: the library keeps those where Delete all data doesn't reach.
    return captureRef(view, { result: 'base64', width: width / scale, height: height / scale });
  },
  async handOver(name, png) {
    // The file stays: on Android the receiving app may read it after the sheet has closed.
    const file = new File(Paths.cache, name);
    file.create({ overwrite: true });
    file.write(png, { encoding: 'base64' });
    await shareAsync(file.uri, { mimeType: 'image/png', UTI: 'public.png' });
  },
  verb: 'Share',
};
