import type { PropsWithChildren, ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { Sport } from '@domain/generated/api';
import { SportGrid, TextField } from '@ui/shared/components';
import { mdiAt } from '@ui/shared/generated/icons';
import type { ProfileForm } from '../hooks/useProfileForm';
import { ProfilePreview } from './ProfilePreview';

interface ProfileFieldsProps {
  form: ProfileForm;
  avatarUrl: string | null;
}

/** `children` come directly under the preview. */
export function ProfileFields({ form, avatarUrl, children }: PropsWithChildren<ProfileFieldsProps>): ReactNode {
  const { control, changeDisplayName, focusHandle } = form;
  const { t } = useTranslation();
  const { field: sportsField } = useController({ control, name: 'sports' });

  function toggleSport(sport: Sport): void {
    const sports = sportsField.value;
    sportsField.onChange(
      sports.includes(sport) ? sports.filter(otherSport => otherSport !== sport) : [...sports, sport],
    );
  }

  return (
    <>
      <ProfilePreview control={control} savedUrl={avatarUrl} />
      {children}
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
      <SportGrid
        role="checkbox"
        label={t('profileEditor.sports')}
        selectedSports={sportsField.value}
        onPress={toggleSport}
      />
    </>
  );
}
