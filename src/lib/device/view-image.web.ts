/** Turns a view into a PNG of an exact size, and downloads it. */
import { captureRef } from 'react-native-view-shot';

import { download } from './download';
import type { ViewImage } from './view-image';

const SKIPPED = 'data-html2canvas-ignore';

/** All that is beside the way from the body down to `element`. */
function bystanders(element: Element): Element[] {
  const parent = element.parentElement;
  if (!parent || element === document.body) return [];
  return [...[...parent.children].filter((child) => child !== element), ...bystanders(parent)];
}

export const viewImage: ViewImage = {
  // The capture is drawn at the screen's density and then resized, which is sharp up to a half.
  pixel: () => (devicePixelRatio >= 2 ? 1 / 2 : 1),
  async capture(view, { width, height }) {
    await document.fonts.ready;
    // The capture copies the whole page first, and each shape of a heat map costs it a millisecond.
    const others = bystanders(view as unknown as Element);
    others.forEach((other) => other.setAttribute(SKIPPED, ''));
    try {
      return await captureRef(view, { result: 'base64', width, height });
    } finally {
      others.forEach((other) => other.removeAttribute(SKIPPED));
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
