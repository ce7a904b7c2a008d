import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip, ChipRow } from '@ui/shared/components';
import { mdiCellphone, mdiWeatherNight, mdiWhiteBalanceSunny } from '@ui/shared/generated/icons';
import { useAction } from '@ui/shared/hooks/useAction';
import { useThemeSetting } from '@ui/shared/theme/ThemePreferenceProvider';

const OPTIONS = [
  { value: 'system', icon: mdiCellphone },
  { value: 'light', icon: mdiWhiteBalanceSunny },
  { value: 'dark', icon: mdiWeatherNight },
] as const;

export function ThemeChips(): ReactNode {
  const { t } = useTranslation();
  const { preference, savePreference } = useThemeSetting();
  const selectTheme = useAction(savePreference);
  return (
    <ChipRow>
      {OPTIONS.map(({ value, icon }) => (
        <Chip
          key={value}
          label={t(`settings.theme.${value}`)}
          icon={icon}
          isSelected={value === preference}
          onPress={() => selectTheme.run(value)}
        />
      ))}
    </ChipRow>
  );
}
