/** Turns a view into a PNG of an exact size, and downloads it. */
import { captureRef } from 'react-native-view-shot';

import interLatinExtended from '@fontsource-variable/inter/files/inter-latin-ext-wght-normal.woff2';
import interLatin from '@fontsource-variable/inter/files/inter-latin-wght-normal.woff2';

import { download } from './download';
import type { ViewImage } from './view-image';

/**
 * The capture measures text in a copy of the page, which gets the style sheets but not the fonts
 * that a script added. Without this it would draw Inter at the positions of another font.
 */
function declareFonts(): HTMLStyleElement {
  const sheet = document.createElement('style');
  sheet.textContent = [interLatinExtended, interLatin]
    .map((file) => `@font-face { font-family: Inter; font-weight: 400 600; src: url(${file}) }`)
    .join('');
  return document.head.appendChild(sheet);
}

export const viewImage: ViewImage = {
  // The capture is drawn at the screen's density and then resized, which is sharp up to a half.
  pixel: () => (devicePixelRatio >= 2 ? 1 / 2 : 1),
  async capture(view, { width, height }) {
    await document.fonts.ready;
    const fonts = declareFonts();
    try {
      return await captureRef(view, { result: 'base64', width, height });
    } finally {
      fonts.remove();
    }
  },
  async handOver(name, png) {
    const bytes = Uint8Array.from(atob(png), (letter) => letter.charCodeAt(0));
    // A canvas that the browser couldn't allocate gives no bytes and no error.
    if (!bytes.length) throw new Error('The capture is empty.');
    download(name, new Blob([bytes], { type: 'image/png' }));
  },
  verb: 'Download',
};
