// Draws the app icon and the splash image. Run with `npx tsx dev/draw-icons.ts`.
import path from 'node:path';

import sharp from 'sharp';

import { lightColors } from '@/theme/colors';

import { REPOSITORY_ROOT } from './expo-cli';

const { primary, background } = lightColors;

/** A heart-shaped theatre mask that winks. */
function drawMask(maskColor: string, faceColor: string, scale: number): string {
  return `<g transform="translate(512 520) scale(${scale}) rotate(-8)">
    <path fill="${maskColor}" d="M0-190C50-290 170-320 260-260 370-185 365-30 290 80 225 175 110 265 28 312Q0 328-28 312
      C-110 265-225 175-290 80-365-30-370-185-260-260-170-320-50-290 0-190Z"/>
    <ellipse cx="-135" cy="-70" rx="40" ry="54" fill="${faceColor}"/>
    <path d="M80-52Q138-122 196-52" fill="none" stroke="${faceColor}" stroke-width="40" stroke-linecap="round"/>
    <path d="M-112 66H112C104 140 58 178 0 178S-104 140-112 66Z" fill="${faceColor}" stroke="${faceColor}"
      stroke-width="20" stroke-linejoin="round"/>
  </g>`;
}

const IMAGES = {
  'icon.png': `<rect width="1024" height="1024" fill="${primary}"/>${drawMask(background, primary, 1)}`,
  'adaptive-icon.png': drawMask(background, primary, 0.68),
  'splash-icon.png': drawMask(primary, background, 1.1),
};

for (const [fileName, content] of Object.entries(IMAGES)) {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="1024" height="1024">${content}</svg>`;
  await sharp(Buffer.from(svg))
    .png()
    .toFile(path.join(REPOSITORY_ROOT, 'assets', fileName));
}
