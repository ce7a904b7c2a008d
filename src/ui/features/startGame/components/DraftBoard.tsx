import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useRoster } from '@data/roster/queries';
import { balanceTeams } from '@domain/draft/balance';
import { shuffleTeams, type Draft } from '@domain/draft/draft';
import type { Participant } from '@domain/draft/participants';
import { getSportRecords } from '@domain/draft/roster';
import { TEAMS } from '@domain/games/score';
import type { Sport, Team } from '@domain/generated/api';
import { Chip, ChipRow, Column, Row } from '@ui/shared/components';
import { mdiClockOutline, mdiScaleBalance, mdiShuffleVariant } from '@ui/shared/generated/icons';
import { useIsNarrowLayout } from '@ui/shared/hooks/useIsNarrowLayout';
import type { AddParticipantsProps } from '@ui/shared/roster/RosterList';
import { showSuccessToast } from '@ui/shared/toast/toastStore';
import { PlayerQueueCard, TeamCard } from './GroupCards';
import { ParticipantMenu } from './ParticipantMenu';

export interface DraftProps extends AddParticipantsProps {
  sport: Sport;
  /** The team that stays from the previous game. */
  stayingTeam?: Team;
  onRemove: (participant: Participant) => void;
  /** Receives a rearrangement of the same participants. */
  onChange: (draft: Draft) => void;
}

interface DraftBoardProps extends DraftProps {
  isQueueShown: boolean;
  onShowQueue: () => void;
}

/** Both teams, the queue, and the actions on them. */
export function DraftBoard(props: DraftBoardProps): ReactNode {
  const { sport, draft, stayingTeam, isQueueShown, onRemove, onChange, onShowQueue } = props;
  const { t } = useTranslation();
  const isNarrowLayout = useIsNarrowLayout();
  const roster = useRoster();
  const [selectedParticipant, setSelectedParticipant] = useState<Participant | null>(null);
  const listProps = { draft, onSelect: setSelectedParticipant, onRemove };

  function handleBalance(): void {
    onChange(balanceTeams(draft, getSportRecords(roster, sport)));
    showSuccessToast(t('startGame.draft.balanced'));
  }

  function renderAction(icon: string, label: string, onPress: () => void): ReactNode {
    return <Chip role="button" icon={isNarrowLayout ? undefined : icon} label={label} onPress={onPress} />;
  }

  return (
    <Column gap="sm">
      <Column gap="md">
        <Row gap="md" align="stretch">
          {TEAMS.map(team => (
            <TeamCard key={team} team={team} isStaying={team === stayingTeam} {...listProps} />
          ))}
        </Row>
        {isQueueShown && <PlayerQueueCard onChange={onChange} {...listProps} />}
      </Column>
      <ChipRow>
        {renderAction(mdiScaleBalance, t('startGame.draft.balance'), handleBalance)}
        {renderAction(mdiShuffleVariant, t('startGame.draft.shuffle'), () =>
          onChange(shuffleTeams(draft, Math.random)),
        )}
        {!isQueueShown && renderAction(mdiClockOutline, t('startGame.destinations.playerQueue'), onShowQueue)}
      </ChipRow>
      {selectedParticipant && (
        <ParticipantMenu
          participant={selectedParticipant}
          draft={draft}
          onChange={onChange}
          onRemove={onRemove}
          onClose={() => setSelectedParticipant(null)}
        />
      )}
    </Column>
  );
}
