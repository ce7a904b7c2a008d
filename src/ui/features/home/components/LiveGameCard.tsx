import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ListedGame } from '@data/games/queries';
import { isUnfinished } from '@domain/games/listItems';
import { Card, Column, Icon, Row, SportTile, Text, Touchable } from '@ui/shared/components';
import { formatRelativeDay } from '@ui/shared/format/dates';
import { formatGameTitle } from '@ui/shared/games/gameText';
import { GameStatusBadge } from '@ui/shared/games/GameStatusBadge';
import { SyncBadge } from '@ui/shared/games/SyncBadge';
import { mdiChevronRight } from '@ui/shared/generated/icons';
import { useIsNarrowLayout } from '@ui/shared/hooks/useIsNarrowLayout';
import { useAppNavigation } from '@ui/shared/navigation/useAppNavigation';
import { createThemedStyles, spacing } from '@ui/shared/theme';

export function LiveGameCard({ game }: { game: ListedGame }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useAppNavigation();
  const isNarrowLayout = useIsNarrowLayout();
  const { scoreA, scoreB } = game;
  const title = formatGameTitle(game);
  const isInProgress = !isUnfinished(game, new Date());
  const liveAction = t(game.isLocal ? 'home.liveGame.resume' : 'home.liveGame.watch');
  const action = isInProgress ? liveAction : t('home.liveGame.finish');
  return (
    <Touchable
      role="button"
      label={t('home.liveGame.label', { action, title, scoreA, scoreB })}
      onPress={() => navigation.navigate('Game', { gameId: game.id })}
    >
      <Card style={[styles.card, isInProgress && styles.inProgress]}>
        <Row gap="md">
          {!isNarrowLayout && <SportTile sport={game.sport} />}
          <Column fill gap="xs">
            <Text variant="bodyStrong" numberOfLines={2}>
              {title}
            </Text>
            <Row wrap gap="sm">
              <GameStatusBadge game={game} />
              {!isInProgress && (
                <Text variant="secondary" color="textSecondary">
                  {formatRelativeDay(game.startedAt)}
                </Text>
              )}
              <SyncBadge status={game.syncStatus} />
            </Row>
          </Column>
          <Column align="flex-end">
            <Text variant="statLarge" color="textSecondary">
              <Text variant="statLarge" color="teamA">
                {scoreA}
              </Text>
              –
              <Text variant="statLarge" color="teamB">
                {scoreB}
              </Text>
            </Text>
            <Row style={styles.action}>
              <Text variant="secondaryStrong" color="primary">
                {action}
              </Text>
              <Icon path={mdiChevronRight} size={18} color="primary" />
            </Row>
          </Column>
        </Row>
      </Card>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: { paddingVertical: spacing.md },
  inProgress: { borderColor: colors.primary },
  action: { marginRight: -spacing.xs },
}));
