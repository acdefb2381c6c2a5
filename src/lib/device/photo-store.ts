/** Photo files in the app's document storage, known by name only. */
import { Directory, File, Paths } from 'expo-file-system';

export type PhotoStore = {
  /** Copies a picture in under `name`. */
  keep: (uri: string, name: string) => Promise<void>;
  /** An address that an image can load, or null when there is no such file. */
  locate: (name: string) => Promise<string | null>;
  list: () => Promise<string[]>;
  remove: (name: string) => Promise<void>;
  clear: () => Promise<void>;
};

const folder = (): Directory => new Directory(Paths.document, 'photos');

export const photoStore: PhotoStore = {
  async keep(uri, name) {
    folder().create({ idempotent: true });
    await new File(uri).copy(new File(folder(), name));
  },
  async locate(name) {
    // A restored record can hold any text, and must not reach outside the folder.
    if (!/^[\w-]+\.\w+$/.test(name)) return null;
    const file = new File(folder(), name);
    return file.exists ? file.uri : null;
  },
  async list() {
    return folder().exists
      ? folder()
          .list()
          .map(({ name }) => name)
      : [];
  },
  async remove(name) {
    new File(folder(), name).delete();
  },
  async clear() {
    if (folder().exists) folder().delete();
  },
};
