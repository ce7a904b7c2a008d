import { createContext, useEffect, useState, type PropsWithChildren, type ReactNode } from 'react';
import { Appearance, StatusBar, useColorScheme } from 'react-native';
import { useDevice, useRequiredContext } from '@data/session/contexts';
import { ThemeContext, THEMES, type ColorScheme } from './theme';

const STORAGE_KEY = 'themePreference';

export type ColorSchemeChoice = ColorScheme | 'system';

interface ThemeSetting {
  preference: ColorSchemeChoice;
  savePreference: (preference: ColorSchemeChoice) => Promise<void>;
}

const ThemeSettingContext = createContext<ThemeSetting | null>(null);

export function useThemeSetting(): ThemeSetting {
  return useRequiredContext(ThemeSettingContext, 'ThemeSettingProvider');
}

/** Renders nothing until the stored preference is read, so that the first frame has the right theme. */
export function ThemeSettingProvider({ children }: PropsWithChildren): ReactNode {
  const { storage } = useDevice();
  const systemColorScheme = useColorScheme() === 'light' ? 'light' : 'dark';
  const [preference, setPreference] = useState<ColorSchemeChoice>();

  useEffect(() => {
    storage.getItem(STORAGE_KEY).then(
      value => setPreference(value === 'light' || value === 'dark' ? value : 'system'),
      () => setPreference('system'),
    );
  }, [storage]);

  // The keyboard, pickers and share sheet follow the native color scheme.
  useEffect(() => {
    Appearance.setColorScheme(preference === 'light' || preference === 'dark' ? preference : 'unspecified');
  }, [preference]);

  if (preference === undefined) {
    return null;
  }

  function savePreference(newPreference: ColorSchemeChoice): Promise<void> {
    setPreference(newPreference);
    return storage.setItem(STORAGE_KEY, newPreference);
  }

  const colorScheme = preference === 'system' ? systemColorScheme : preference;
  return (
    <ThemeSettingContext value={{ preference, savePreference }}>
      <StatusBar barStyle={colorScheme === 'dark' ? 'light-content' : 'dark-content'} />
      <ThemeContext value={THEMES[colorScheme]}>{children}</ThemeContext>
    </ThemeSettingContext>
  );
}
