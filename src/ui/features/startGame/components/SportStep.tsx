import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useTranslation } from 'react-i18next';
import { useGame, useGames } from '@data/games/queries';
import { useSession } from '@data/session/contexts';
import { useCareer } from '@data/stats/queries';
import type { Sport } from '@domain/generated/api';
import { SPORTS } from '@domain/generated/catalog';
import { getSportConfig } from '@domain/sports';
import { getSportIcon } from '@ui/shared/artwork/sportIcons';
import {
  CardList,
  Column,
  getVisibleData,
  HeroCard,
  Icon,
  ListRow,
  Row,
  Screen,
  ScrollContent,
  Text,
  Touchable,
} from '@ui/shared/components';
import { useRematch } from '@ui/shared/games/useRematch';
import { mdiAccountGroupOutline, mdiReplay } from '@ui/shared/generated/icons';
import { formatDraftSummary } from '@ui/shared/roster/draftText';
import { spacing } from '@ui/shared/theme';
import type { StartGameState } from '../hooks/useStartGame';
import { StepHeader } from './StepHeader';

/** Undefined while the career is not on the phone. */
function useGameCountText(sport: Sport): string | undefined {
  const { t } = useTranslation();
  const career = useCareer(useSession().userId).data;
  const split = career?.splits.find(candidate => candidate.sport === sport);
  return career && (split ? t('common.gameCount', { count: split.gameCount }) : t('startGame.sport.notPlayed'));
}

function SportCard({ sport, onPress }: { sport: Sport; onPress: () => void }): ReactNode {
  const { label } = getSportConfig(sport);
  const gameCountText = useGameCountText(sport);
  return (
    <Touchable
      role="button"
      label={gameCountText ? `${label}, ${gameCountText}` : label}
      onPress={onPress}
      style={styles.cell}
    >
      <HeroCard sport={sport} style={styles.card}>
        <Icon path={getSportIcon(sport)} size={40} color="onArtwork" />
        <Column>
          <Text variant="cardTitle" color="onArtwork" numberOfLines={1} adjustsFontSizeToFit>
            {label}
          </Text>
          <Text variant="secondary" color="onArtwork" numberOfLines={1} adjustsFontSizeToFit>
            {gameCountText}
          </Text>
        </Column>
      </HeroCard>
    </Touchable>
  );
}

function RematchRow({ gameId, onCreated }: { gameId: string; onCreated: (gameId: string) => void }): ReactNode {
  const { t } = useTranslation();
  const game = getVisibleData(useGame(gameId));
  const startRematch = useRematch(onCreated);
  return (
    game && (
      <CardList>
        <ListRow
          title={t('startGame.rematch')}
          subtitle={t('startGame.sport.rematchDescription', { sport: getSportConfig(game.sport).label })}
          leading={<Icon path={mdiReplay} color="primary" />}
          hasChevron
          onPress={() => startRematch(game)}
        />
      </CardList>
    )
  );
}

function DraftRow({ state, onPress }: { state: StartGameState; onPress: () => void }): ReactNode {
  const { t } = useTranslation();
  return (
    <CardList>
      <ListRow
        title={t('startGame.continueDraft')}
        subtitle={formatDraftSummary(state.sport, state.draft)}
        leading={<Icon path={mdiAccountGroupOutline} color="primary" />}
        hasChevron
        onPress={onPress}
      />
    </CardList>
  );
}

interface SportStepProps {
  state: StartGameState;
  onSelect: (sport: Sport) => void;
  onRematchCreated: (gameId: string) => void;
}

export function SportStep({ state, onSelect, onRematchCreated }: SportStepProps): ReactNode {
  const { t } = useTranslation();
  const { userId } = useSession();
  const lastGame = useGames().data?.find(game => game.hostId === userId && game.status === 'final');
  return (
    <Screen header={<StepHeader title={t('startGame.sport.title')} />} offlineMessage={null}>
      <ScrollContent>
        <Text role="heading" variant="screenTitle">
          {t('startGame.sport.heading')}
        </Text>
        <Row wrap gap="md" align="stretch" style={styles.grid}>
          {SPORTS.map(sport => (
            <SportCard key={sport} sport={sport} onPress={() => onSelect(sport)} />
          ))}
        </Row>
        <Column style={styles.rematch}>
          {state.hasDraftedPlayers ? (
            <DraftRow state={state} onPress={() => onSelect(state.sport)} />
          ) : (
            lastGame && <RematchRow gameId={lastGame.id} onCreated={onRematchCreated} />
          )}
        </Column>
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  grid: { flexGrow: 1, alignContent: 'stretch' },
  // The space is reserved, so that the cards do not move when the last game loads.
  rematch: { minHeight: 62 },
  cell: { flexBasis: '40%', flexGrow: 1 },
  card: {
    flexGrow: 1,
    justifyContent: 'space-between',
    gap: spacing.xs,
    paddingRight: spacing.xs,
    paddingBottom: spacing.md,
  },
});
