import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Squad } from '@domain/generated/api';
import { LIMITS } from '@domain/generated/catalog';
import { DiscardGuard, EditorLayout, ScrollContent, StateView, TextField } from '@ui/shared/components';
import { mdiShieldAccountOutline } from '@ui/shared/generated/icons';
import type { ScreenProps } from '@ui/shared/navigation/types';
import { SquadBoundary } from '../components/SquadBoundary';
import { SquadPhotoField } from '../components/SquadPhotoField';
import { useSquadForm } from '../hooks/useSquadForm';

function SquadForm({ squad }: { squad?: Squad }): ReactNode {
  const { t } = useTranslation();
  const { control, isDirty, submit } = useSquadForm(squad);
  return (
    <EditorLayout
      title={t(squad ? 'squads.editor.editTitle' : 'squads.editor.createTitle')}
      submitLabel={t(squad ? 'common.save' : 'squads.editor.create')}
      submit={submit}
    >
      <ScrollContent gap="xl">
        <TextField
          control={control}
          name="name"
          label={t('squads.editor.name.label')}
          placeholder={t('squads.editor.name.placeholder')}
          maxLength={LIMITS.squad.maxNameLength}
          autoFocus={!squad}
          autoCapitalize="words"
          returnKeyType="done"
        />
        <SquadPhotoField control={control} squad={squad} />
        {!squad && (
          <StateView
            isCompact
            icon={mdiShieldAccountOutline}
            title={t('squads.editor.adminTitle')}
            message={t('squads.editor.adminMessage')}
          />
        )}
      </ScrollContent>
      <DiscardGuard hasUnsavedChanges={isDirty && !submit.isPending} />
    </EditorLayout>
  );
}

export function SquadEditorScreen({ route }: ScreenProps<'SquadEditor'>): ReactNode {
  if (!route.params) {
    return <SquadForm />;
  }
  return <SquadBoundary squadId={route.params.squadId}>{squad => <SquadForm squad={squad} />}</SquadBoundary>;
}
