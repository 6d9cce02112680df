import { useColorScheme } from 'react-native';
import { PALETTES, type Palette } from '@/constants/colors';

export const useScheme = (): 'light' | 'dark' => (useColorScheme() === 'dark' ? 'dark' : 'light');

/** The only source of colours. */
export const usePalette = (): Palette => PALETTES[useScheme()];
