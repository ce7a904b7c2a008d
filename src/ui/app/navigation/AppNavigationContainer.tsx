import { useMemo, type ComponentProps, type ReactNode } from 'react';
import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { SheetHost } from '@ui/shared/components';
import { useTheme } from '@ui/shared/theme';

export function AppNavigationContainer({ children, ...props }: ComponentProps<typeof NavigationContainer>): ReactNode {
  const { colors, colorScheme } = useTheme();
  const navigationTheme = useMemo(
    () => ({
      ...DefaultTheme,
      dark: colorScheme === 'dark',
      colors: { ...colors, card: colors.surface, notification: colors.primary },
    }),
    [colors, colorScheme],
  );
  return (
    <NavigationContainer theme={navigationTheme} {...props}>
      <SheetHost>{children}</SheetHost>
    </NavigationContainer>
  );
}
