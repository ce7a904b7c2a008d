import type { ReactNode } from 'react';
import { Controller } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { LIMITS, SPORTS } from '@domain/generated/catalog';
import {
  Button,
  DiscardGuard,
  Field,
  Screen,
  ScreenHeader,
  ScrollContent,
  SportChips,
  TextField,
} from '@ui/shared/components';
import { useIsNarrowLayout } from '@ui/shared/hooks/useIsNarrowLayout';
import type { ScreenProps } from '@ui/shared/navigation/types';
import { SeasonDateFields } from '../components/SeasonDateFields';
import { SeasonPreviewCard } from '../components/SeasonPreviewCard';
import { useSeasonForm } from '../hooks/useSeasonForm';

export function StartSeasonScreen({ route, navigation }: ScreenProps<'StartSeason'>): ReactNode {
  const { t } = useTranslation();
  const isNarrow = useIsNarrowLayout();
  const { control, isDirty, submit } = useSeasonForm(route.params.squadId, () => navigation.goBack());
  return (
    <Screen
      header={<ScreenHeader title={t('seasons.start.title')} backButton="close" />}
      footer={<Button label={t('seasons.start.action')} onPress={submit.run} isPending={submit.isPending} />}
      offlineMessage={t('common.states.offlineForm')}
    >
      <ScrollContent gap="lg">
        {!isNarrow && <SeasonPreviewCard control={control} />}
        <TextField
          control={control}
          name="name"
          label={t('seasons.start.name.label')}
          placeholder={t('seasons.start.name.placeholder')}
          maxLength={LIMITS.season.maxNameLength}
          selectTextOnFocus
          autoCapitalize="words"
          returnKeyType="done"
        />
        <SeasonDateFields control={control} />
        <Controller
          control={control}
          name="sport"
          render={({ field }) => (
            <Field
              label={t('seasons.start.sport.label')}
              hint={t(field.value ? 'seasons.start.sport.oneHint' : 'seasons.start.sport.allHint')}
            >
              <SportChips
                sports={SPORTS}
                selectedSport={field.value}
                onSelect={field.onChange}
                onSelectAll={() => field.onChange(null)}
              />
            </Field>
          )}
        />
      </ScrollContent>
      <DiscardGuard hasUnsavedChanges={isDirty && !submit.isPending} />
    </Screen>
  );
}
