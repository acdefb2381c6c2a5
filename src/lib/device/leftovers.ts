/** Copies that pickers, exports and images leave outside the database and the photo store. */
import { Paths } from 'expo-file-system';
import { Image } from 'expo-image';

export async function clearLeftovers(): Promise<void> {
  for (const entry of Paths.cache.list()) {
    try {
      entry.delete();
    } catch (error) {
      // iOS keeps folders of its own here, which the app may not delete and never wrote to.
      if (!entry.name.startsWith('com.apple.') && entry.name !== 'Snapshots') throw error;
    }
  }
  await Image.clearMemoryCache();
}
