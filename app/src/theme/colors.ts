import { useColorScheme } from 'react-native';

import { palettes } from './palettes';

export type Colors = typeof palettes.light;

export type ColorName = keyof Colors;

export function useScheme(): keyof typeof palettes {
  return useColorScheme() === 'dark' ? 'dark' : 'light';
}

export function useColors(): Colors {
  return palettes[useScheme()];
}
