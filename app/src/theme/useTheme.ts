import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import { palettes, type Palette, type ThemeName } from './tokens';

interface ThemeChoice {
  theme: ThemeName;
  setTheme: (theme: ThemeName) => void;
}

export const useTheme = create<ThemeChoice>()(
  persist((set) => ({ theme: 'dark', setTheme: (theme) => set({ theme }) }), {
    name: 'theme',
    storage: createJSONStorage(() => AsyncStorage),
  }),
);

/** The current colours, for what a class cannot reach: SVG, icons and library props. */
export function usePalette(): Palette {
  return palettes[useTheme((choice) => choice.theme)];
}
