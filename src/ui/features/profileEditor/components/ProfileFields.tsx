import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { Sport } from '@domain/generated/api';
import { SPORTS } from '@domain/generated/catalog';
import { getSportConfig } from '@domain/sports';
import { getSportIcon } from '@ui/shared/artwork/sportIcons';
import { Chip, Field, PhotoField, Row, TextField } from '@ui/shared/components';
import { mdiAt } from '@ui/shared/generated/icons';
import { spacing } from '@ui/shared/theme';
import type { ProfileForm } from '../hooks/useProfileForm';

export function ProfileFields({
  form: { control, changeDisplayName, focusHandle },
  avatarUrl,
}: {
  form: ProfileForm;
  avatarUrl: string | null;
}): ReactNode {
  const { t } = useTranslation();
  const { field: avatarField } = useController({ control, name: 'avatarChange' });
  const { field: sportsField } = useController({ control, name: 'sports' });

  function toggleSport(sport: Sport): void {
    const sports = sportsField.value;
    sportsField.onChange(
      sports.includes(sport) ? sports.filter(otherSport => otherSport !== sport) : [...sports, sport],
    );
  }

  return (
    <>
      <PhotoField savedUrl={avatarUrl} change={avatarField.value} onChange={avatarField.onChange} />
      <TextField
        control={control}
        name="displayName"
        label={t('profileEditor.displayName.label')}
        placeholder={t('profileEditor.displayName.placeholder')}
        autoComplete="name"
        autoCapitalize="words"
        autoCorrect={false}
        returnKeyType="next"
        submitBehavior="submit"
        onChangeText={changeDisplayName}
        onSubmitEditing={focusHandle}
      />
      <TextField
        control={control}
        name="handle"
        label={t('profileEditor.handle.label')}
        placeholder={t('profileEditor.handle.placeholder')}
        hint={t('profileEditor.handle.hint')}
        icon={mdiAt}
        autoCapitalize="none"
        autoCorrect={false}
      />
      <Field label={t('profileEditor.sports')}>
        <Row wrap style={{ columnGap: spacing.sm }}>
          {SPORTS.map(sport => (
            <Chip
              key={sport}
              role="checkbox"
              label={getSportConfig(sport).label}
              icon={getSportIcon(sport)}
              isSelected={sportsField.value.includes(sport)}
              onPress={() => toggleSport(sport)}
            />
          ))}
        </Row>
      </Field>
    </>
  );
}
