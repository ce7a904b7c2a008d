import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { DRAFT_GROUPS, findEmptyTeam, type Draft } from '@domain/draft/draft';
import { TEAMS } from '@domain/games/score';
import { Button, Column, Screen, Text, type ButtonProps } from '@ui/shared/components';
import { RosterList } from '@ui/shared/roster/RosterList';
import type { RosterSection } from '@ui/shared/roster/useRosterSections';
import { DraftBoard, type DraftProps } from './DraftBoard';

/** Keeps the team sizes in view while the teams are scrolled away or hidden by a search. */
export function DraftTitle({ title, draft }: { title: string; draft: Draft }): ReactNode {
  const { t } = useTranslation();
  return (
    <Column>
      <Text role="heading" variant="sectionTitle" align="center" numberOfLines={1}>
        {title}
      </Text>
      <Text variant="caption" color="textSecondary" align="center" aria-live="polite">
        {t('startGame.teamSizes', { sizeA: draft.A.length, sizeB: draft.B.length })}
      </Text>
    </Column>
  );
}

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
