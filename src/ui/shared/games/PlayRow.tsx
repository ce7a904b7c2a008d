import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTranslation } from 'react-i18next';
import type { Play } from '@domain/games/gameFlow';
import { findStatType } from '@domain/games/statTypes';
import type { Game, Sport, StatEvent } from '@domain/generated/api';
import { Badge, ListRow, Text } from '../components';
import { formatDuration } from '../format/dates';
import { formatPlay } from './plays';
import { TEAM_COLORS } from './teamColors';

/** "+3" for a scoring event and "REB" for another, in the color of the credited team. */
export function PlayBadge({ sport, event }: { sport: Sport; event: StatEvent }): ReactNode {
  const { t } = useTranslation();
  const { statKey, team, points } = event;
  const label = points > 0 ? t('games.addedPoints', { points }) : findStatType(sport, statKey)?.abbreviation;
  return label ? <Badge label={label} color={TEAM_COLORS[team]} /> : null;
}

interface PlayRowProps {
  game: Pick<Game, 'sport' | 'players'>;
  play: Play;
  onPress?: () => void;
}

export function PlayRow({ game, play, onPress }: PlayRowProps): ReactNode {
  const { event, scoreA, scoreB } = play;
  return (
    <ListRow
      title={formatPlay(event, game.players)}
      subtitle={formatDuration(event.atSec)}
      leading={
        <View style={styles.badge}>
          <PlayBadge sport={game.sport} event={event} />
        </View>
      }
      trailing={event.points > 0 && <Text variant="tableCellStrong">{`${scoreA}–${scoreB}`}</Text>}
      hasChevron={onPress !== undefined}
      onPress={onPress}
    />
  );
}

const styles = StyleSheet.create({ badge: { minWidth: 38 } });
