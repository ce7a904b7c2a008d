import { useMemo, type ComponentProps, type ReactNode } from 'react';
import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { Column } from '@ui/shared/components';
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
      {/* An open sheet hides its siblings from VoiceOver. The toast stays outside this view. */}
      <Column fill collapsable={false}>
        <BottomSheetModalProvider>{children}</BottomSheetModalProvider>
      </Column>
    </NavigationContainer>
  );
}
