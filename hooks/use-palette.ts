import { createContext, useContext } from 'react';
import { PALETTES, type Palette } from '@/constants/colors';

type Scheme = keyof typeof PALETTES;

/** The shell listens to the phone once. A listener for each piece of text made every screen slower. */
export const SchemeContext = createContext<Scheme>('light');

export const useScheme = (): Scheme => useContext(SchemeContext);

/** The only source of colours. */
export const usePalette = (): Palette => PALETTES[useScheme()];
