import { hide, preventAutoHideAsync } from 'expo-splash-screen';
import { setBackgroundColorAsync } from 'expo-system-ui';

export interface SystemUi {
  /** Has to be called before the first render. */
  retainSplashScreen(): Promise<unknown>;
  hideSplashScreen(): void;
  /** Sets the colour behind the root view, which shows during screen transitions. */
  setBackgroundColor(color: string): Promise<void>;
}

export const systemUi: SystemUi = {
  retainSplashScreen: () => preventAutoHideAsync(),
  hideSplashScreen: () => hide(),
  setBackgroundColor: (color) => setBackgroundColorAsync(color),
};
