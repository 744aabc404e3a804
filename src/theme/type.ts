export const FONTS = {
  regular: 'Inter_400Regular',
  semibold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
  mana: 'Mana',
};

/** In points, at the system's default text size. */
export const TYPE_SCALE = {
  tiny: { size: 11, lineHeight: 15 },
  caption: { size: 12, lineHeight: 16 },
  small: { size: 13, lineHeight: 18 },
  body: { size: 15, lineHeight: 21 },
  title: { size: 17, lineHeight: 22 },
  heading: { size: 20, lineHeight: 26 },
  display: { size: 34, lineHeight: 42 },
};
