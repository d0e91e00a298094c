import sharp from 'sharp';

import { PHONE_CONTEXT_OPTIONS } from '../../test/chromium';

const { width: SCREEN_WIDTH, height: SCREEN_HEIGHT } = PHONE_CONTEXT_OPTIONS.viewport;
const GAP = 24;
const BACKGROUND_COLOR = '#E9E1E5';
const CORNER_MASK = Buffer.from(
  `<svg width="${SCREEN_WIDTH}" height="${SCREEN_HEIGHT}"><rect width="100%" height="100%" rx="32"/></svg>`,
);

/** Saves `screens` side by side, with rounded corners, as a PNG of 256 colours. */
export async function saveScreenRow(screens: Buffer[], outputPath: string): Promise<void> {
  const layers = screens.map(async (screen, index) => ({
    input: await sharp(screen)
      .resize(SCREEN_WIDTH, SCREEN_HEIGHT)
      .composite([{ input: CORNER_MASK, blend: 'dest-in' }])
      .toBuffer(),
    left: GAP + index * (SCREEN_WIDTH + GAP),
    top: GAP,
  }));
  const width = GAP + screens.length * (SCREEN_WIDTH + GAP);
  await sharp({ create: { width, height: SCREEN_HEIGHT + 2 * GAP, channels: 3, background: BACKGROUND_COLOR } })
    .composite(await Promise.all(layers))
    .png({ palette: true, effort: 10 })
    .toFile(outputPath);
}
