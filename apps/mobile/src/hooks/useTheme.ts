import { createContext, useContext } from "react";
import { palettes, type Colors } from "../constants";

export type Theme = { dark: boolean; colors: Colors };

export const ThemeContext = createContext<Theme>({
  dark: false,
  colors: palettes.light,
});

export function useTheme(): Theme {
  return useContext(ThemeContext);
}
