import { memo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useTranslation } from 'react-i18next';
import { listPlays, type Play } from '@domain/games/gameFlow';
import type { Game } from '@domain/generated/api';
import { CourtLines } from '@ui/shared/artwork/CourtLines';
import { Card, CardList, SectionHeader, Text } from '@ui/shared/components';
import { PlayRow } from '@ui/shared/games/PlayRow';
import { spacing } from '@ui/shared/theme';

const MAX_PLAY_COUNT = 5;

/** `listPlays` returns new objects, so the props are the fields of a play, which keep their identity. */
const RecentPlay = memo(function RecentPlay({
  sport,
  players,
  ...play
}: Pick<Game, 'sport' | 'players'> & Play): ReactNode {
  return <PlayRow game={{ sport, players }} play={play} />;
});

export function RecentPlays({ game: { sport, players, events } }: { game: Game }): ReactNode {
  const { t } = useTranslation();
  const plays = listPlays(events).slice(-MAX_PLAY_COUNT).reverse();

  if (plays.length === 0) {
    return (
      <Card style={styles.emptyCard}>
        <CourtLines sport={sport} placement="center" color="textSecondary" />
        <Text variant="cardTitle" align="center">
          {t('scoreboard.plays.emptyTitle')}
        </Text>
        <Text variant="secondary" color="textSecondary" align="center">
          {t('scoreboard.plays.emptyMessage')}
        </Text>
      </Card>
    );
  }
  return (
    <>
      <SectionHeader title={t('scoreboard.plays.title')} />
      <CardList>
        {plays.map(play => (
          <RecentPlay key={play.event.id} sport={sport} players={players} {...play} />
        ))}
      </CardList>
    </>
  );
}

const styles = StyleSheet.create({ emptyCard: { flexGrow: 1, justifyContent: 'center', gap: spacing.xxs } });
