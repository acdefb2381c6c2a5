/** Pictures for tests, and a look into the browser's photo store. */
import type { Page } from '@playwright/test';
import { PNG } from 'pngjs';

/** A picture of one colour, as a file for a chooser. */
export function solidPicture(width = 400, height = 300, [red, green, blue] = [224, 32, 160]) {
  const png = new PNG({ width, height });
  png.data.fill(Buffer.from([red, green, blue, 255]));
  return { name: 'picture.png', mimeType: 'image/png', buffer: PNG.sync.write(png) };
}

/** Lists the stored photo files, after adding those given as name and PNG bytes. */
export function photoFiles(page: Page, add: [string, Buffer][] = []): Promise<string[]> {
  return page.evaluate(
    (files) =>
      new Promise((resolve, reject) => {
        const opening = indexedDB.open('photos');
        opening.onupgradeneeded = () => opening.result.createObjectStore('files');
        opening.onerror = () => reject(opening.error);
        opening.onsuccess = () => {
          const transaction = opening.result.transaction('files', 'readwrite');
          const store = transaction.objectStore('files');
          for (const [name, base64] of files) {
            const bytes = Uint8Array.from(atob(base64), (letter) => letter.charCodeAt(0));
            store.put(new Blob([bytes], { type: 'image/png' }), name);
          }
          const names = store.getAllKeys();
          transaction.oncomplete = () => resolve(names.result);
        };
      }),
    add.map(([name, bytes]) => [name, bytes.toString('base64')]),
  );
}
