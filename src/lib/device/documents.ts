/** Text files in and out of the app: the system's file picker and share sheet. */
import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

export type ChosenFile = { size: number; readText: () => Promise<string> };

export type Documents = {
  /** Resolves to null when the owner cancels. */
  choose: () => Promise<ChosenFile | null>;
  handOverJson: (name: string, pieces: string[]) => Promise<void>;
};

export const documents: Documents = {
  async choose() {
    // Any type: mail and cloud apps often label a JSON file as plain text or binary.
    const asset = (await getDocumentAsync()).assets?.[0];
    if (!asset) return null;
    const file = new File(asset.uri);
    return {
      size: file.size,
      // Not `file.text()`: on Android that turns bytes that aren't UTF-8 into other letters.
      readText: async () => new TextDecoder('utf-8', { fatal: true }).decode(await file.bytes()),
    };
  },
  async handOverJson(name, pieces) {
    const file = new File(Paths.cache, name);
    file.create({ overwrite: true });
    for (const piece of pieces) file.write(piece, { append: true });
    await shareAsync(file.uri, { mimeType: 'application/json', UTI: 'public.json' });
  },
};
