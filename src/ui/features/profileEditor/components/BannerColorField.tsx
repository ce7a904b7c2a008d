import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { BannerColor } from '@domain/generated/api';
import { ChipRow, Field, Icon, Touchable } from '@ui/shared/components';
import { mdiCheck, mdiLockOutline } from '@ui/shared/generated/icons';
import { useAppNavigation } from '@ui/shared/navigation/useAppNavigation';
import { getBannerColor } from '@ui/shared/people/bannerColor';
import { BANNER_COLORS, radius } from '@ui/shared/theme';
import type { ProfileControl } from '../hooks/useProfileForm';

/** Null is the default banner. */
const COLOR_OPTIONS = [null, ...(Object.keys(BANNER_COLORS) as BannerColor[])];

export function BannerColorField({ control, isPro }: { control: ProfileControl; isPro: boolean }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { field } = useController({ control, name: 'bannerColor' });
  return (
    <Field
      label={t('profileEditor.bannerColor.label')}
      hint={isPro ? undefined : t('profileEditor.bannerColor.proHint')}
    >
      <ChipRow>
        {COLOR_OPTIONS.map(option => {
          const isLocked = !isPro && option !== null;
          return (
            <Touchable
              key={option}
              role="radio"
              label={t(`profileEditor.bannerColor.names.${option ?? 'default'}`)}
              aria-checked={option === field.value}
              onPress={() =>
                isLocked ? navigation.navigate('Paywall', { reason: 'bannerColor' }) : field.onChange(option)
              }
              style={[styles.swatch, { backgroundColor: getBannerColor(option) }]}
            >
              {option === field.value && <Icon path={mdiCheck} color="onArtwork" />}
              {isLocked && <Icon path={mdiLockOutline} size={16} color="onArtwork" />}
            </Touchable>
          );
        })}
      </ChipRow>
    </Field>
  );
}

const styles = StyleSheet.create({ swatch: { alignItems: 'center', borderRadius: radius.round } });
