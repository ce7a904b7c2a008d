import type { PropsWithChildren, ReactNode } from 'react';
import { StatusBar } from 'react-native';
import { useIsFocused } from '@react-navigation/native';
import { ThemeContext, THEMES } from '../theme';

/** Gives a screen that shows a video or an image the dark theme, whatever the user's setting. */
export function DarkTheme({ children }: PropsWithChildren): ReactNode {
  const isFocused = useIsFocused();
  return (
    <ThemeContext value={THEMES.dark}>
      {isFocused && <StatusBar barStyle="light-content" />}
      {children}
    </ThemeContext>
  );
}
