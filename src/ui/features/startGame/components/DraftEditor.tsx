import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { DRAFT_GROUPS, findEmptyTeam, type DraftDestination } from '@domain/draft/draft';
import { TEAMS } from '@domain/games/score';
import { Button, Screen, Text, type ButtonProps } from '@ui/shared/components';
import { RosterList } from '@ui/shared/roster/RosterList';
import type { RosterSection } from '@ui/shared/roster/useRosterSections';
import { DraftBoard, type DraftProps } from './DraftBoard';

const FIRST_GAME_DESTINATIONS: DraftDestination[] = ['smallerTeam', ...DRAFT_GROUPS];
const NEXT_GAME_DESTINATIONS: DraftDestination[] = ['playerQueue', ...TEAMS];

interface DraftEditorProps extends DraftProps {
  header: ReactNode;
  firstSection?: RosterSection;
  /** `onPress` is called only when each team has a player. */
  submitButton: Pick<ButtonProps, 'label' | 'icon' | 'onPress'>;
}

/** The screen on which the host picks teams, for a first game and for the next one. */
export function DraftEditor({ header, firstSection, submitButton, ...draftProps }: DraftEditorProps): ReactNode {
  const { t } = useTranslation();
  const { draft, stayingTeam, onAdd } = draftProps;
  const [searchText, setSearchText] = useState<string | null>(null);
  const [isQueueRequested, setIsQueueRequested] = useState(stayingTeam !== undefined);
  const [isSubmitRejected, setIsSubmitRejected] = useState(false);
  const isQueueShown = isQueueRequested || draft.playerQueue.length > 0;
  const emptyTeam = findEmptyTeam(draft);

  const footer = (
    <>
      {isSubmitRejected && emptyTeam && (
        <Text role="alert" aria-live="polite" variant="secondaryStrong" color="danger" align="center">
          {t('startGame.draft.missingPlayer', { team: emptyTeam })}
        </Text>
      )}
      <Button {...submitButton} onPress={emptyTeam ? () => setIsSubmitRejected(true) : submitButton.onPress} />
    </>
  );
  return (
    <Screen header={header} footer={searchText === null && footer} offlineMessage={null}>
      <RosterList
        draft={draft}
        groups={isQueueShown ? DRAFT_GROUPS : TEAMS}
        guestDestinations={stayingTeam ? NEXT_GAME_DESTINATIONS : FIRST_GAME_DESTINATIONS}
        onAdd={onAdd}
        header={
          <DraftBoard {...draftProps} isQueueShown={isQueueShown} onShowQueue={() => setIsQueueRequested(true)} />
        }
        firstSection={firstSection}
        searchText={searchText}
        onChangeSearchText={setSearchText}
      />
    </Screen>
  );
}
