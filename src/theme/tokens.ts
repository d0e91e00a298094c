export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 };

export const radii = { field: 12, tile: 20, card: 28, pill: 999 };

export const fontFamilies = {
  title: 'BricolageGrotesque_700Bold',
  regular: 'Figtree_400Regular',
  semiBold: 'Figtree_600SemiBold',
};

export const MIN_TOUCH_SIZE = 48;
export const CONTROL_HEIGHT = 56;
export const PRESSED_OPACITY = 0.7;
export const DISABLED_OPACITY = 0.45;

/** Colours for content over a photo or video, the same in both themes. */
export const mediaColors = {
  text: '#FFFFFF',
  secondaryText: '#EBDDE6',
  control: 'rgba(255, 255, 255, 0.18)',
  scrim: 'rgba(23, 13, 24, 0.72)',
  scrimOpaque: 'rgba(23, 13, 24, 0.96)',
  scrimTransparent: 'rgba(23, 13, 24, 0)',
  accent: '#C81E55',
  success: '#0B7560',
};
