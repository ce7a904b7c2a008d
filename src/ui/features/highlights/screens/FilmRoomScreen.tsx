import { useCallback, useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useFocusEffect } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useFilmRoomFilters } from '@data/highlights/queries';
import type { FilmRoomGame, Sport, UserSummary } from '@domain/generated/api';
import { Badge, Column, Row, Screen, ScreenHeader, SportChips, Text } from '@ui/shared/components';
import { formatRelativeDay } from '@ui/shared/format/dates';
import { formatGameScore } from '@ui/shared/highlights/gameLabels';
import { usePlan } from '@ui/shared/highlights/usePlan';
import type { ScreenProps } from '@ui/shared/navigation/types';
import { spacing } from '@ui/shared/theme';
import { FilmRoomGrid } from '../components/FilmRoomGrid';
import { FilterButton } from '../components/FilterButton';
import { GameOptions, PlayerOptions } from '../components/FilterOptions';

interface FilterSelection {
  sport?: Sport;
  game?: FilmRoomGame;
  player?: UserSummary;
}

type OptionListName = 'game' | 'player';

function FilmRoom(): ReactNode {
  const { t } = useTranslation();
  const sports = useFilmRoomFilters().data?.sports.map(option => option.sport);
  const [selection, setSelection] = useState<FilterSelection>({});
  const [openListName, setOpenListName] = useState<OptionListName | null>(null);
  const { sport, game, player } = selection;
  const filter = { sport, gameId: game?.id, taggedUserId: player?.id };
  const isEmpty = sports?.length === 0;
  const hasSportFilter = sports?.length !== 1 || sport !== undefined;

  function applySelection(newSelection: FilterSelection): void {
    setSelection(newSelection);
    setOpenListName(null);
  }

  function toggleList(listName: OptionListName): void {
    setOpenListName(openListName === listName ? null : listName);
  }

  return (
    <>
      {!isEmpty && (
        <Column gap="sm" style={styles.filters}>
          {hasSportFilter && (
            <SportChips
              sports={sports ?? []}
              selectedSport={sport ?? null}
              onSelect={newSport => applySelection({ sport: newSport, player })}
              onSelectAll={() => applySelection({ game, player })}
            />
          )}
          <Row gap="sm">
            <FilterButton
              name={t('highlights.filmRoom.game')}
              value={
                game
                  ? `${formatRelativeDay(game.startedAt)} · ${formatGameScore(game)}`
                  : t('highlights.filmRoom.allGames')
              }
              isActive={game !== undefined}
              isExpanded={openListName === 'game'}
              onPress={() => toggleList('game')}
            />
            <FilterButton
              name={t('highlights.filmRoom.player')}
              value={player?.displayName ?? t('highlights.filmRoom.allPlayers')}
              isActive={player !== undefined}
              isExpanded={openListName === 'player'}
              onPress={() => toggleList('player')}
            />
          </Row>
        </Column>
      )}
      {openListName === 'game' && (
        <GameOptions
          sport={sport}
          selectedId={game?.id}
          onSelect={option => applySelection({ ...selection, game: option })}
        />
      )}
      {openListName === 'player' && (
        <PlayerOptions selectedId={player?.id} onSelect={option => applySelection({ ...selection, player: option })} />
      )}
      {openListName === null && <FilmRoomGrid key={sport} filter={filter} onClearFilter={() => applySelection({})} />}
    </>
  );
}

export function FilmRoomScreen({ navigation }: ScreenProps<'FilmRoom'>): ReactNode {
  const { t } = useTranslation();
  const { isPro } = usePlan();

  useFocusEffect(
    useCallback(() => {
      if (!isPro) {
        navigation.replace('Paywall', { reason: 'filmRoom' });
      }
    }, [isPro, navigation]),
  );

  const title = (
    <Row gap="sm">
      <Text role="heading" variant="cardTitle">
        {t('highlights.filmRoom.title')}
      </Text>
      <Badge label={t('pro.wordmark.plan')} color="warning" />
    </Row>
  );

  return <Screen header={<ScreenHeader title={title} />}>{isPro && <FilmRoom />}</Screen>;
}

const styles = StyleSheet.create({ filters: { paddingHorizontal: spacing.gutter, paddingVertical: spacing.xs } });
