// Draws Welcome's two players with Open Peeps by Pablo Stanley (CC0). Run with `npx tsx dev/draw-welcome-portraits.ts`.
import path from 'node:path';

import { createAvatar, type StyleOptions } from '@dicebear/core';
import * as openPeeps from '@dicebear/open-peeps';
import sharp from 'sharp';

import { REPOSITORY_ROOT } from './expo-cli';

const WIDTH = 600;
const HEIGHT = 800;

const PLAYERS: Record<string, StyleOptions<openPeeps.Options>> = {
  'welcome-guesser.png': {
    head: ['longCurly'],
    face: ['smileLOL'],
    skinColor: ['d08b5b'],
    clothingColor: ['ffcf77'],
    backgroundColor: ['f8b6a2'],
    translateX: -8,
    scale: 76,
    translateY: 16,
  },
  'welcome-actor.png': {
    head: ['short4'],
    face: ['awe'],
    skinColor: ['edb98a'],
    clothingColor: ['8fa7df'],
    headContrastColor: ['c93305'],
    backgroundColor: ['b8d8c1'],
    translateX: 4,
    flip: true,
  },
};

const FRAMING = { size: HEIGHT, scale: 85, translateY: 9 };
const NO_EXTRAS = { maskProbability: 0, accessoriesProbability: 0, facialHairProbability: 0 };

for (const [fileName, player] of Object.entries(PLAYERS)) {
  const svg = createAvatar(openPeeps, { ...FRAMING, ...NO_EXTRAS, ...player }).toString();
  await sharp(Buffer.from(svg))
    .resize(WIDTH, HEIGHT)
    .png({ palette: true })
    .toFile(path.join(REPOSITORY_ROOT, 'assets', fileName));
}
