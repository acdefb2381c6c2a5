/** Pictures from the camera or the library, resized for keeping. */
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';

import type { FreshPicture } from '../rules/types';

export type PictureSource = 'camera' | 'library';

const LONG_EDGE = 1600;

/** Small pictures are re-encoded too: that is what drops their EXIF data and its GPS position. */
async function shrink({ uri, width, height }: ImagePicker.ImagePickerAsset): Promise<FreshPicture> {
  const context = ImageManipulator.manipulate(uri);
  if (Math.max(width, height) > LONG_EDGE) {
    context.resize(width >= height ? { width: LONG_EDGE } : { height: LONG_EDGE });
  }
  const image = await context.renderAsync();
  const saved = await image.saveAsync({ format: SaveFormat.JPEG, compress: 0.8 });
  image.release();
  context.release();
  return { uri: saved.uri, width: saved.width, height: saved.height };
}

/** Resolves to 'denied' when the camera is off limits. The system's library picker needs no permission. */
export async function pickPictures(
  source: PictureSource,
  limit: number,
): Promise<FreshPicture[] | 'denied'> {
  if (source === 'camera' && !(await ImagePicker.requestCameraPermissionsAsync()).granted) {
    return 'denied';
  }
  const { assets } = await (source === 'camera'
    ? ImagePicker.launchCameraAsync({ mediaTypes: 'images' })
    : ImagePicker.launchImageLibraryAsync({
        mediaTypes: 'images',
        allowsMultipleSelection: limit > 1,
        selectionLimit: limit,
      }));
  return shrinkAll(assets);
}

/** Android may end the app while the camera is open. The picture then waits for the next start. */
export async function takeStrandedPictures(): Promise<FreshPicture[]> {
  const result = await ImagePicker.getPendingResultAsync();
  return shrinkAll(result && 'assets' in result ? result.assets : null);
}

/** One at a time: a decoded 48-megapixel picture takes 200 MB. */
async function shrinkAll(assets: ImagePicker.ImagePickerAsset[] | null): Promise<FreshPicture[]> {
  const pictures: FreshPicture[] = [];
  for (const asset of assets ?? []) pictures.push(await shrink(asset));
  return pictures;
}
