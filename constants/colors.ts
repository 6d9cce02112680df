const light = {
  page: '#F2F2F7',
  card: '#FFFFFF',
  input: '#FFFFFF',
  text: '#000000',
  muted: '#6E6E73',
  border: '#8E8E93',
  divider: '#E5E5EA',
  accent: '#0062CC',
  accentWash: '#E5F1FF',
  onAccent: '#FFFFFF',
  success: '#1F7A36',
  warning: '#B25000',
  danger: '#D70015',
  dangerWash: '#FFE5E5',
  thumb: '#FFFFFF',
  scrim: '#00000066',
};

export type Palette = typeof light;
export type ColorRole = keyof Palette;

const dark: Palette = {
  page: '#000000',
  card: '#1C1C1E',
  input: '#2C2C2E',
  text: '#FFFFFF',
  muted: '#AEAEB2',
  border: '#68686D',
  divider: '#38383A',
  accent: '#0A84FF',
  accentWash: '#001D33',
  onAccent: '#000000',
  success: '#30D158',
  warning: '#FF9F0A',
  danger: '#FF6961',
  dangerWash: '#4A1111',
  thumb: '#FFFFFF',
  scrim: '#000000A6',
};

export const PALETTES = { light, dark };
