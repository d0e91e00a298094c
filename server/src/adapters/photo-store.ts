import { copyFile, mkdir, readFile, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { type PhotoSize, photoSizeSchema } from '@charmade/contract/photos';

export interface PhotoStore {
  writePhoto(photoId: string, jpegs: Record<PhotoSize, Buffer>): Promise<void>;
  /** Resolves with null when the file does not exist. */
  readPhoto(photoId: string, size: PhotoSize): Promise<Buffer | null>;
  /** Skips a file that does not exist. */
  copyPhoto(sourceId: string, copyId: string): Promise<void>;
  deletePhoto(photoId: string): Promise<void>;
}

function ignoreMissingFile(error: NodeJS.ErrnoException): null {
  if (error.code === 'ENOENT') return null;
  throw error;
}

export function createDirectoryPhotoStore(rootDirectory: string): PhotoStore {
  // The id's first two digits spread the files over 256 subdirectories.
  const getDirectory = (photoId: string): string => path.join(rootDirectory, photoId.slice(0, 2));
  const getPath = (photoId: string, size: PhotoSize): string =>
    path.join(getDirectory(photoId), `${photoId}-${size}.jpg`);

  return {
    async writePhoto(photoId, jpegs) {
      await mkdir(getDirectory(photoId), { recursive: true });
      for (const size of photoSizeSchema.options) await writeFile(getPath(photoId, size), jpegs[size]);
    },
    readPhoto: (photoId, size) => readFile(getPath(photoId, size)).catch(ignoreMissingFile),
    async copyPhoto(sourceId, copyId) {
      await mkdir(getDirectory(copyId), { recursive: true });
      await Promise.all(
        photoSizeSchema.options.map((size) =>
          copyFile(getPath(sourceId, size), getPath(copyId, size)).catch(ignoreMissingFile),
        ),
      );
    },
    async deletePhoto(photoId) {
      await Promise.all(photoSizeSchema.options.map((size) => rm(getPath(photoId, size), { force: true })));
    },
  };
}
