const light = {
  canvas: '#FFFFFF',
  panel: '#F6F7FB',
  line: '#E1E4EE',
  ink: '#12162B',
  muted: '#555C75',
  accent: '#5145CD',
  removal: '#B4233C',
  counterspell: '#0B62A8',
  trick: '#8A5200',
  protection: '#0B6E4B',
  flashThreat: '#7A35BF',
};

export type Palette = typeof light;
type ColourToken = keyof Palette;

const dark: Palette = {
  canvas: '#0D1020',
  panel: '#181C31',
  line: '#2B3150',
  ink: '#EEF0FA',
  muted: '#A3A9C4',
  accent: '#A29BFF',
  removal: '#FF93A3',
  counterspell: '#79C0FF',
  trick: '#F5C05A',
  protection: '#62D9A5',
  flashThreat: '#D0A6FF',
};

export const PALETTES = { light, dark };
export type Scheme = keyof typeof PALETTES;

export const COLOUR_TOKENS = Object.keys(light) as ColourToken[];

/** The tokens that text and icons are drawn in. */
export type Tone = Exclude<ColourToken, 'panel' | 'line'>;
