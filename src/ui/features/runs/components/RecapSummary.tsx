import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useTranslation } from 'react-i18next';
import type { RunRecap, RunRecapPlayer, RunSummary } from '@domain/generated/api';
import { Avatar, Card, Column, HeroCard, Icon, Row, Text } from '@ui/shared/components';
import { formatWeekdayDate } from '@ui/shared/format/dates';
import { mdiCrown } from '@ui/shared/generated/icons';
import { spacing } from '@ui/shared/theme';
import { formatSportAndSquad, getRecapPlayerName } from '../runText';
import { RecapPlayerLink } from './RecapTable';

const MAX_TOP_SCORER_COUNT = 3;

function TopScorers({ players }: { players: RunRecapPlayer[] }): ReactNode {
  const { t } = useTranslation();
  const otherPlayerCount = players.length - MAX_TOP_SCORER_COUNT;
  return (
    <Card style={styles.topScorers}>
      <Row gap="xs">
        <Icon path={mdiCrown} size={16} color="warning" />
        <Text role="heading" variant="label" color="warning">
          {t('runs.recap.topScorer', { count: players.length })}
        </Text>
      </Row>
      {players.slice(0, MAX_TOP_SCORER_COUNT).map((player, index) => {
        const name = getRecapPlayerName(player);
        const pointsText = t('runs.recap.pointCount', { count: player.points });
        return (
          <RecapPlayerLink key={index} player={player} label={`${name}, ${pointsText}`}>
            <Row gap="md">
              <Avatar name={name} url={player.user?.avatarUrl} />
              <Text variant="sectionTitle" numberOfLines={2} style={styles.name}>
                {name}
              </Text>
              <Text variant="statLarge">{pointsText}</Text>
            </Row>
          </RecapPlayerLink>
        );
      })}
      {otherPlayerCount > 0 && (
        <Text variant="secondary" color="textSecondary">
          {t('runs.recap.otherPlayers', { count: otherPlayerCount })}
        </Text>
      )}
    </Card>
  );
}

export function RecapSummary({ run, recap }: { run: RunSummary; recap: RunRecap }): ReactNode {
  const { t } = useTranslation();
  const totals = [
    { key: 'games', count: recap.games.length },
    { key: 'players', count: recap.players.length },
    { key: 'points', count: recap.games.reduce((sum, game) => sum + game.scoreA + game.scoreB, 0) },
  ] as const;
  return (
    <>
      <HeroCard sport={run.sport}>
        <Text variant="label" color="onArtwork">
          {formatSportAndSquad(run)}
        </Text>
        <Text role="heading" variant="screenTitle" color="onArtwork">
          {formatWeekdayDate(run.startsAt)}
        </Text>
        <Text color="onArtwork" numberOfLines={2}>
          {run.locationText}
        </Text>
        <Row wrap style={styles.totals}>
          {totals.map(({ key, count }) => (
            <Column key={key} accessible style={styles.total}>
              <Text variant="statLarge" color="onArtwork">
                {count}
              </Text>
              <Text variant="label" color="onArtwork">
                {t(`runs.recap.totals.${key}`, { count })}
              </Text>
            </Column>
          ))}
        </Row>
      </HeroCard>
      {recap.topScorers.length > 0 && <TopScorers players={recap.topScorers} />}
    </>
  );
}

const styles = StyleSheet.create({
  topScorers: { gap: spacing.xs, paddingVertical: spacing.md },
  name: { flex: 1 },
  totals: { columnGap: spacing.md, marginTop: spacing.sm },
  total: { minWidth: 64 },
});
