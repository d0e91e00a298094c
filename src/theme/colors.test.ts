import { describe, expect, it } from 'vitest';

import { darkColors, lightColors } from '@/theme/colors';

// WCAG 2's relative luminance.
function calculateLuminance(hexColor) {
  const [red, green, blue] = hexColor.match(/\w\w/g).map((hexByte) => {
    const channel = parseInt(hexByte, 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function calculateContrast(...hexColors) {
  const luminances = hexColors.map(calculateLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

const TEXT_ROLES = ['onSurface', 'onSurfaceVariant', 'primary', 'secondary', 'success', 'gold', 'error'];
const SURFACE_ROLES = ['background', 'surface', 'surfaceVariant'];

describe.each([
  ['light', lightColors],
  ['dark', darkColors],
])('the %s theme', (_name, colors) => {
  it.each([
    ...TEXT_ROLES.flatMap((textRole) => SURFACE_ROLES.map((surfaceRole) => [textRole, surfaceRole])),
    ['onPrimary', 'primary'],
    ['onPrimaryContainer', 'primaryContainer'],
    ['onSecondary', 'secondary'],
    ['onSecondaryContainer', 'secondaryContainer'],
    ['onGoldContainer', 'goldContainer'],
    ['onError', 'error'],
    ['onErrorContainer', 'errorContainer'],
  ])('has a contrast of at least 4.5 for %s on %s', (textRole, surfaceRole) => {
    expect(calculateContrast(colors[textRole], colors[surfaceRole])).toBeGreaterThanOrEqual(4.5);
  });

  it.each(SURFACE_ROLES)('has a contrast of at least 3 for outlines on %s', (surfaceRole) => {
    expect(calculateContrast(colors.outline, colors[surfaceRole])).toBeGreaterThanOrEqual(3);
  });
});
