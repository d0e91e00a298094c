import { readdir } from 'node:fs/promises';

import type { Photo } from '@charmade/contract/photos';
import sharp, { type Sharp } from 'sharp';

import type { TestServer } from './server';
import type { TestUser } from './users';

export function createTestImage(width = 30, height = 40, background = 'teal'): Sharp {
  return sharp({ create: { width, height, channels: 3, background } });
}

/** Uploads a small JPEG, which nothing uses yet. */
export async function uploadTestPhoto(user: TestUser): Promise<Photo> {
  const reply = await user.sendRequest('POST', '/me/photos', await createTestImage().jpeg().toBuffer());
  return reply.body;
}

export async function fetchPhotoStatus(url: string): Promise<number> {
  const response = await fetch(url);
  await response.arrayBuffer();
  return response.status;
}

export async function countStoredPhotos(server: TestServer): Promise<{ rowCount: number; fileCount: number }> {
  const rows = await server.queryRows('SELECT FROM photos');
  const paths = await readdir(server.context.config.photoDirectory, { recursive: true });
  return { rowCount: rows.length, fileCount: paths.filter((path) => path.endsWith('.jpg')).length };
}
