import { Directory, Paths } from 'expo-file-system';
import { Image } from 'expo-image';

// Where expo-image-picker copies a picked photo, and where expo-image-manipulator saves its JPEG.
const PICKED_PHOTO_DIRECTORY_NAMES = ['ImagePicker', 'ImageManipulator'];

export async function clearPhonePhotoCache(): Promise<void> {
  await Promise.all([Image.clearMemoryCache(), Image.clearDiskCache()]);
  for (const name of PICKED_PHOTO_DIRECTORY_NAMES) {
    const directory = new Directory(Paths.cache, name);
    if (directory.exists) directory.delete();
  }
}
