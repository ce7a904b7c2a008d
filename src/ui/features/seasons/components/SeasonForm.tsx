import type { ReactNode } from 'react';
import { Controller } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { Season } from '@domain/generated/api';
import { LIMITS, SPORTS } from '@domain/generated/catalog';
import { getSportConfig } from '@domain/sports';
import { DiscardGuard, EditorLayout, Field, ScrollContent, SportChips, TextField } from '@ui/shared/components';
import { useIsNarrowLayout } from '@ui/shared/hooks/useIsNarrowLayout';
import { useSeasonForm } from '../hooks/useSeasonForm';
import { SeasonDateFields } from './SeasonDateFields';
import { SeasonPreviewCard } from './SeasonPreviewCard';

export function SeasonForm({ squadId, season }: { squadId: string; season?: Season }): ReactNode {
  const { t } = useTranslation();
  const isNarrow = useIsNarrowLayout();
  const { control, isDirty, submit } = useSeasonForm(squadId, season);
  return (
    <EditorLayout
      title={t(season ? 'seasons.editor.editTitle' : 'seasons.editor.createTitle')}
      submitLabel={t(season ? 'common.save' : 'seasons.editor.start')}
      submit={submit}
    >
      <ScrollContent gap="lg">
        {!isNarrow && <SeasonPreviewCard control={control} />}
        <TextField
          control={control}
          name="name"
          label={t('seasons.editor.name.label')}
          placeholder={t('seasons.editor.name.placeholder')}
          maxLength={LIMITS.season.maxNameLength}
          selectTextOnFocus={!season}
          autoCapitalize="words"
          returnKeyType="done"
        />
        <SeasonDateFields
          control={control}
          hint={t(season ? 'seasons.editor.editHint' : 'seasons.editor.createHint')}
        />
        <Controller
          control={control}
          name="sport"
          render={({ field }) => (
            <Field
              label={t('seasons.editor.sport.label')}
              hint={
                field.value
                  ? t('seasons.editor.sport.oneHint', { sport: getSportConfig(field.value).label })
                  : t('seasons.editor.sport.allHint')
              }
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
    </EditorLayout>
  );
}
