import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useSquads } from '@data/squads/queries';
import type { GameSquad } from '@domain/draft/preselection';
import type { Squad } from '@domain/generated/api';
import { mdiAccountGroupOutline } from '../generated/icons';
import { SquadAvatar } from '../squads/SquadAvatar';
import { OptionPicker } from './OptionPicker';

interface SquadPickerProps extends GameSquad {
  onChange: (squad: Squad | null) => void;
}

export function SquadPicker({ squadId, squadName, onChange }: SquadPickerProps): ReactNode {
  const { t } = useTranslation();
  const { data } = useSquads();
  const squads = data ?? [];
  return (
    <OptionPicker
      icon={mdiAccountGroupOutline}
      label={t('startGame.squad.label')}
      selectedId={squadId}
      selectedTitle={squadName ?? ''}
      noneTitle={t('startGame.squad.none')}
      options={squads.map(squad => ({ id: squad.id, title: squad.name, leading: <SquadAvatar squad={squad} /> }))}
      emptyMessage={t(data ? 'startGame.squad.empty' : 'startGame.squad.unavailable')}
      onSelect={id => onChange(squads.find(squad => squad.id === id) ?? null)}
    />
  );
}
