import { useMemo, type ReactElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useTranslation } from 'react-i18next';
import type { ListedGame } from '@data/games/queries';
import type { PagedQuery } from '@data/query/usePagedQuery';
import { countOutcomes, groupGamesByDay, type GameDay } from '@domain/games/gameDays';
import { CardRow, QueryList, Row, Skeleton, Text } from '@ui/shared/components';
import { formatRelativeDay, formatWeekdayDate } from '@ui/shared/format/dates';
import { formatRecord } from '@ui/shared/format/stats';
import { GameRow, RunGameRow } from '@ui/shared/games/GameRow';
import { spacing } from '@ui/shared/theme';

/** The title of `day`, or with `game` one of its rows. */
interface ListItem {
  day: GameDay<ListedGame>;
  game?: ListedGame;
}

interface GameDayListProps {
  query: PagedQuery<ListedGame>;
  /** Numbers the games of each day, for a list in which all are of one squad. */
  isNumbered: boolean;
  header: ReactNode;
  emptyState: ReactNode;
}

function DayTitle({ day: { date, games }, isFirst }: { day: GameDay<ListedGame>; isFirst: boolean }): ReactNode {
  const { t } = useTranslation();
  const playedGameCount = games.filter(game => game.subject !== null).length;
  return (
    <Row wrap justify="space-between" style={[styles.dayTitle, isFirst && styles.firstDayTitle]}>
      <Text role="heading" variant="label" color="textSecondary">
        {formatRelativeDay(date, formatWeekdayDate)}
      </Text>
      {playedGameCount > 1 && (
        <Text variant="label" color="textSecondary">
          {t('home.gameLog.dayRecord', { record: formatRecord(countOutcomes(games)) })}
        </Text>
      )}
    </Row>
  );
}

function createListItems(games: ListedGame[], hasNextPage: boolean): ListItem[] {
  return groupGamesByDay(games, hasNextPage).flatMap(day => [{ day }, ...day.games.map(game => ({ day, game }))]);
}

export function GameDayList({ query, isNumbered, header, emptyState }: GameDayListProps): ReactNode {
  const { data: games, hasNextPage } = query;
  const items = useMemo(() => games && createListItems(games, hasNextPage), [games, hasNextPage]);

  function renderItem({ day, game }: ListItem, itemIndex: number): ReactElement {
    if (!game) {
      return <DayTitle day={day} isFirst={itemIndex === 0} />;
    }
    const rowIndex = day.games.indexOf(game);
    const rowCount = day.games.length;
    return (
      <CardRow index={rowIndex} rowCount={rowCount}>
        {isNumbered ? <RunGameRow game={game} gameNumber={rowCount - rowIndex} /> : <GameRow game={game} isDayHidden />}
      </CardRow>
    );
  }

  return (
    <QueryList
      query={{ ...query, data: items }}
      layout="plain"
      getKey={({ day, game }) => game?.id ?? day.date}
      getItemType={({ game }) => (game ? 'game' : 'title')}
      renderItem={renderItem}
      header={header}
      skeleton={<Skeleton rowCount={8} />}
      emptyState={emptyState}
    />
  );
}

const styles = StyleSheet.create({
  dayTitle: { paddingTop: spacing.lg, paddingBottom: spacing.sm },
  firstDayTitle: { paddingTop: spacing.xs },
});
