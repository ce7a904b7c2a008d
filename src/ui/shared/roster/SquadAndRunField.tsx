import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useSquads } from '@data/squads/queries';
import type { Game, Squad } from '@domain/generated/api';
import { CardList, Field } from '../components';
import { mdiAccountGroupOutline } from '../generated/icons';
import { SquadAvatar } from '../squads/SquadAvatar';
import { OptionPicker } from './OptionPicker';
import { RunPicker } from './RunPicker';

interface SquadAndRunFieldProps extends Pick<Game, 'squadId' | 'squadName' | 'runId'> {
  startedAt: Date | string;
  onChangeSquad: (squad: Squad | null) => void;
  onChangeRun: (runId: string | null) => void;
}

/**
 * Renders nothing for a user without squads. A game stays in a squad that its host has left, whose name and runs the
 * host can no longer see.
 */
export function SquadAndRunField(props: SquadAndRunFieldProps): ReactNode {
  const { squadId, squadName, runId, startedAt, onChangeSquad, onChangeRun } = props;
  const { t } = useTranslation();
  const { data } = useSquads();
  const squads = data ?? [];
  const hasLeftSquad = squadId !== null && data?.every(squad => squad.id !== squadId);
  if (squadId === null && data?.length === 0) {
    return null;
  }
  return (
    <Field label={t('startGame.squad.section')} hint={hasLeftSquad ? t('startGame.squad.leftHint') : undefined}>
      <CardList>
        <OptionPicker
          icon={mdiAccountGroupOutline}
          label={t('startGame.squad.label')}
          selectedId={squadId}
          selectedTitle={hasLeftSquad ? t('startGame.squad.left') : (squadName ?? '')}
          noneTitle={t('startGame.squad.none')}
          options={squads.map(squad => ({ id: squad.id, title: squad.name, leading: <SquadAvatar squad={squad} /> }))}
          emptyMessage={t(data ? 'startGame.squad.empty' : 'startGame.squad.unavailable')}
          onSelect={id => onChangeSquad(squads.find(squad => squad.id === id) ?? null)}
        />
        {squadId !== null && !hasLeftSquad && (
          <RunPicker squadId={squadId} runId={runId} date={startedAt} onChange={onChangeRun} />
        )}
      </CardList>
    </Field>
  );
}
