import { createAvatar } from '@dicebear/core';
import * as openPeeps from '@dicebear/open-peeps';
import sharp from 'sharp';

const BACKGROUND_COLORS = ['f8b6a2', 'b8d8c1', 'ffd88e', 'c8bcf1', 'a9d2ee'];
const FACES = ['smile', 'smileBig', 'cute', 'calm', 'cheeky', 'lovingGrin1', 'smileLOL'] as const;

/**
 * Draws a fictional person as a 3:4 JPEG, with Open Peeps by Pablo Stanley (CC0). `seed` picks the
 * person, and `variantIndex` the expression and the background.
 */
export function drawPortrait(seed: string, variantIndex: number, width: number): Promise<Buffer> {
  const height = Math.round((width * 4) / 3);
  const faceIndex = variantIndex % FACES.length;
  const colorIndex = variantIndex % BACKGROUND_COLORS.length;
  const svg = createAvatar(openPeeps, {
    seed,
    size: height,
    scale: 85,
    translateY: 9,
    translateX: -4,
    maskProbability: 0,
    face: FACES.slice(faceIndex, faceIndex + 1),
    backgroundColor: BACKGROUND_COLORS.slice(colorIndex, colorIndex + 1),
  }).toString();
  return sharp(Buffer.from(svg)).resize(width, height).jpeg({ quality: 85 }).toBuffer();
}
