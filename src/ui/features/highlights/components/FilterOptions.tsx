import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFilmRoomFilters, useFilmRoomGames } from '@data/highlights/queries';
import type { FilmRoomGame, Sport, UserSummary } from '@domain/generated/api';
import {
  Avatar,
  CardList,
  Icon,
  ListRow,
  QueryList,
  SportTile,
  StateView,
  type ListRowProps,
} from '@ui/shared/components';
import { formatRelativeDay } from '@ui/shared/format/dates';
import { mdiCheck, mdiTagOutline } from '@ui/shared/generated/icons';
import { formatGameName, formatGameScore } from '@ui/shared/highlights/gameLabels';
import { EmptyFilmRoom } from './FilmRoomGrid';

interface OptionsProps<Option> {
  selectedId: string | undefined;
  /** Undefined clears the filter. */
  onSelect: (option: Option | undefined) => void;
}

function OptionRow({ isSelected, ...props }: ListRowProps & { isSelected: boolean }): ReactNode {
  const { t } = useTranslation();
  return (
    <ListRow
      accessibilityLabel={isSelected ? t('startGame.selected', { title: props.title }) : undefined}
      trailing={isSelected && <Icon path={mdiCheck} color="primary" />}
      {...props}
    />
  );
}

function ClearOption({ title, selectedId, onSelect }: OptionsProps<never> & { title: string }): ReactNode {
  return (
    <CardList>
      <OptionRow title={title} isSelected={selectedId === undefined} onPress={() => onSelect(undefined)} />
    </CardList>
  );
}

export function GameOptions({ sport, ...props }: OptionsProps<FilmRoomGame> & { sport: Sport | undefined }): ReactNode {
  const { t } = useTranslation();
  const query = useFilmRoomGames(sport);
  return (
    <QueryList
      query={query}
      header={<ClearOption title={t('highlights.filmRoom.allGames')} {...props} />}
      getKey={game => game.id}
      renderItem={game => (
        <OptionRow
          title={formatGameName(game)}
          subtitle={`${formatRelativeDay(game.startedAt)} · ${formatGameScore(game)} · ${t('highlights.count', { count: game.highlightCount })}`}
          leading={<SportTile sport={game.sport} />}
          isSelected={game.id === props.selectedId}
          onPress={() => props.onSelect(game)}
        />
      )}
      emptyState={<EmptyFilmRoom />}
    />
  );
}

export function PlayerOptions(props: OptionsProps<UserSummary>): ReactNode {
  const { t } = useTranslation();
  const query = useFilmRoomFilters();
  return (
    <QueryList
      query={{ ...query, data: query.data?.taggedUsers }}
      header={<ClearOption title={t('highlights.filmRoom.allPlayers')} {...props} />}
      getKey={({ user }) => user.id}
      renderItem={({ user, highlightCount }) => (
        <OptionRow
          title={user.displayName}
          subtitle={t('highlights.count', { count: highlightCount })}
          leading={<Avatar name={user.displayName} url={user.avatarUrl} />}
          isSelected={user.id === props.selectedId}
          onPress={() => props.onSelect(user)}
        />
      )}
      emptyState={
        <StateView
          icon={mdiTagOutline}
          title={t('highlights.filmRoom.noTagsTitle')}
          message={t('highlights.filmRoom.noTagsMessage')}
        />
      }
    />
  );
}
