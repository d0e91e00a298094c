import { PHOTO_SIDE_PIXELS } from '@charmade/contract/photos';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { launchImageLibraryAsync } from 'expo-image-picker';

const JPEG_QUALITY = 0.85;

/** A photo on this phone. */
export interface LocalPhoto {
  uri: string;
  width: number;
  height: number;
}

/** Opens the system's picker, which needs no permission. Resolves with no photos when it is cancelled. */
export async function pickPhotos(maxCount: number): Promise<LocalPhoto[]> {
  const { assets } = await launchImageLibraryAsync({
    mediaTypes: 'images',
    allowsMultipleSelection: maxCount > 1,
    selectionLimit: maxCount,
    orderedSelection: true,
  });
  // Some Android pickers ignore `selectionLimit`.
  return (assets ?? []).slice(0, maxCount).map(({ uri, width, height }) => ({ uri, width, height }));
}

/** Converts any picked format, HEIC included, to a JPEG no larger than the server stores. */
export async function convertToJpeg({ uri, width, height }: LocalPhoto): Promise<ArrayBuffer> {
  const manipulator = ImageManipulator.manipulate(uri);
  if (Math.max(width, height) > PHOTO_SIDE_PIXELS.full) {
    manipulator.resize(width > height ? { width: PHOTO_SIDE_PIXELS.full } : { height: PHOTO_SIDE_PIXELS.full });
  }
  const image = await manipulator.renderAsync();
  const jpeg = await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
  // Frees the native bitmaps now, because the garbage collector does not know their size.
  image.release();
  manipulator.release();
  const response = await fetch(jpeg.uri);
  return response.arrayBuffer();
}
