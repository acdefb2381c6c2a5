/** Text files in and out of a browser: the file chooser and a download. */
import { getDocumentAsync } from 'expo-document-picker';

import type { Documents } from './documents';
import { download } from './download';

export const documents: Documents = {
  async choose() {
    const file = (await getDocumentAsync({ base64: false })).assets?.[0]?.file;
    if (!file) return null;
    return {
      size: file.size,
      readText: async () =>
        new TextDecoder('utf-8', { fatal: true }).decode(await file.arrayBuffer()),
    };
  },
  async handOverJson(name, pieces) {
    download(name, new Blob(pieces, { type: 'application/json' }));
  },
};
