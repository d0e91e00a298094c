import { createAvatar } from '@dicebear/core';
import * as openPeeps from '@dicebear/open-peeps';
import sharp from 'sharp';

import { getCyclicItem } from './cyclic-item';

const BACKGROUND_COLORS = ['#f8b6a2', '#b8d8c1', '#ffd88e', '#c8bcf1', '#a9d2ee'];
const CLOTHING_COLORS = ['ffcf77', 'e78276', '8fa7df', 'fdea6b', 'e279c7', '9ddadb'];
const FACES = ['smile', 'cute', 'lovingGrin1', 'calm', 'cheeky', 'smile', 'smileLOL'] as const;

// White shapes behind the person, in a view box of 30 by 32.
const BACKDROPS = [
  '<circle cx="15" cy="18" r="14"/>',
  '<path d="M15 24 0 0h7zM15 24 12 0h6zM15 24 23 0h7zM15 24 30 10v9zM15 24 0 10v9z"/>',
  '<circle cx="4" cy="6" r="3"/><circle cx="26" cy="4" r="5"/><circle cx="28" cy="20" r="2"/><circle cx="1" cy="24" r="4"/>',
  '<circle cx="24" cy="6" r="3"/><path d="M0 22 7 13l9 10 7-6 7 8v15H0z"/>',
];

/**
 * Draws a fictional person as a 3:4 JPEG, with Open Peeps by Pablo Stanley (CC0). `seed` picks whatever
 * `appearance` leaves open, and `variantIndex` the expression, the clothes and the background.
 */
export function drawPortrait(
  seed: string,
  variantIndex: number,
  width: number,
  appearance: openPeeps.Options = {},
): Promise<Buffer> {
  const isFlipped = variantIndex % 2 === 1;
  const person = createAvatar(openPeeps, {
    seed,
    size: 30,
    scale: 92,
    translateY: 4,
    flip: isFlipped,
    maskProbability: 0,
    face: [getCyclicItem(FACES, variantIndex)],
    clothingColor: [getCyclicItem(CLOTHING_COLORS, variantIndex)],
    ...appearance,
  });
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 30 32" width="${width}" height="${(width * 32) / 30}">
    <rect width="30" height="33" fill="${getCyclicItem(BACKGROUND_COLORS, variantIndex)}"/>
    <g fill="white" fill-opacity="0.35">${getCyclicItem(BACKDROPS, variantIndex)}</g>
    <g transform="translate(0 2.2)">${person.toString()}</g>
  </svg>`;
  // The drawing ends at the shoulders. Repeating its last row adds a torso, so a card's text stays below the face.
  return sharp(Buffer.from(svg))
    .extend({ bottom: Math.round((width * 8) / 30), extendWith: 'copy' })
    .jpeg({ quality: 85 })
    .toBuffer();
}
