import { mkdir, readFile, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { type PhotoSize, photoSizeSchema } from '@charmade/contract/photos';

export interface PhotoStore {
  writePhoto(photoId: string, jpegs: Record<PhotoSize, Buffer>): Promise<void>;
  /** Resolves with null when the file does not exist. */
  readPhoto(photoId: string, size: PhotoSize): Promise<Buffer | null>;
  deletePhoto(photoId: string): Promise<void>;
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
    readPhoto: (photoId, size) =>
      readFile(getPath(photoId, size)).catch((error: NodeJS.ErrnoException) => {
        if (error.code === 'ENOENT') return null;
        throw error;
      }),
    async deletePhoto(photoId) {
      await Promise.all(photoSizeSchema.options.map((size) => rm(getPath(photoId, size), { force: true })));
    },
  };
}
