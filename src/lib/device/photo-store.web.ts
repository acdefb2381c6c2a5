/** Photo files in a browser: bytes in IndexedDB, shown through object URLs. */
import { clear, createStore, del, get, keys, set } from 'idb-keyval';

import type { PhotoStore } from './photo-store';

const files = createStore('photos', 'files');
const urls = new Map<string, string>();

function forget(name: string): void {
  const url = urls.get(name);
  if (url) URL.revokeObjectURL(url);
  urls.delete(name);
}

export const photoStore: PhotoStore = {
  async keep(uri, name) {
    await set(name, await (await fetch(uri)).blob(), files);
  },
  async locate(name) {
    const blob = urls.has(name) ? null : await get<Blob>(name, files);
    if (blob && !urls.has(name)) urls.set(name, URL.createObjectURL(blob));
    return urls.get(name) ?? null;
  },
  list: () => keys<string>(files),
  async remove(name) {
    await del(name, files);
    forget(name);
  },
  async clear() {
    await clear(files);
    [...urls.keys()].forEach(forget);
  },
};
