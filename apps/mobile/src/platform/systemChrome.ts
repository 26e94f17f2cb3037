import * as SplashScreen from "expo-splash-screen";
import { setStatusBarStyle } from "expo-status-bar";
import * as SystemUI from "expo-system-ui";

export function holdSplash(): void {
  void SplashScreen.preventAutoHideAsync();
}

export function releaseSplash(): void {
  SplashScreen.hide();
}

/** The status bar's icons, and the window that shows behind screens as they slide. */
export function paintSystemChrome(dark: boolean, background: string): void {
  setStatusBarStyle(dark ? "light" : "dark");
  void SystemUI.setBackgroundColorAsync(background);
}
