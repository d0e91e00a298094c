import { MAX_PHOTO_BYTES, MAX_PHOTO_PIXELS, PHOTO_SIDE_PIXELS, type PhotoSize } from '@charmade/contract/photos';
import sharp from 'sharp';

import { ApiError } from './api-error';

const JPEG_SIGNATURE = Buffer.from('ffd8ff', 'hex');
const PNG_SIGNATURE = Buffer.from('89504e470d0a1a0a', 'hex');
export const JPEG_QUALITY = 82;

export function createPhotoTooLargeError(): ApiError {
  return new ApiError(413, 'photo_too_large', `Photos can be up to ${MAX_PHOTO_BYTES / 1024 ** 2} MB.`);
}

function throwDamagedPhotoError(): never {
  throw new ApiError(400, 'photo_damaged', 'That photo is damaged or incomplete. Try another one.');
}

function isJpegOrPng(bytes: Buffer): boolean {
  return [JPEG_SIGNATURE, PNG_SIGNATURE].some((signature) => signature.equals(bytes.subarray(0, signature.length)));
}

function resizeToJpeg(bytes: Buffer, size: PhotoSize): Promise<Buffer> {
  // The default of `failOn` also refuses the harmless decoder warnings that some phones' JPEGs cause.
  return sharp(bytes, { autoOrient: true, failOn: 'error' })
    .resize(PHOTO_SIDE_PIXELS[size], PHOTO_SIDE_PIXELS[size], { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' })
    .jpeg({ quality: JPEG_QUALITY })
    .toBuffer()
    .catch(throwDamagedPhotoError);
}

/** Converts an upload to upright JPEGs without metadata, or throws a refusal that names the cause. */
export async function convertPhoto(bytes: Buffer): Promise<Record<PhotoSize, Buffer>> {
  // Checked first, so that none of sharp's other decoders ever parses an upload.
  if (!isJpegOrPng(bytes)) throw new ApiError(400, 'photo_format_unsupported', 'Photos need to be JPEG or PNG.');

  const { width, height } = await sharp(bytes, { limitInputPixels: false }).metadata().catch(throwDamagedPhotoError);
  if (width * height > MAX_PHOTO_PIXELS) {
    throw new ApiError(413, 'photo_too_large', `Photos can be up to ${MAX_PHOTO_PIXELS / 1e6} megapixels.`);
  }

  const full = await resizeToJpeg(bytes, 'full');
  return { full, thumbnail: await resizeToJpeg(full, 'thumbnail') };
}
