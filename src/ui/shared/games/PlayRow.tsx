import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useTranslation } from 'react-i18next';
import type { Play } from '@domain/games/gameFlow';
import { findStatType } from '@domain/games/statTypes';
import type { Game, Sport, StatEvent } from '@domain/generated/api';
import { Badge, ListRow, Text } from '../components';
import { formatDuration } from '../format/dates';
import { useHasLargeText } from '../hooks/useHasLargeText';
import { spacing } from '../theme';
import { formatPlay } from './plays';
import { TEAM_COLORS } from './teamColors';

/** Three letters at the default text size. */
const BADGE_TEXT_WIDTH = 26;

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
  isTimeHidden?: boolean;
  onPress?: () => void;
}

export function PlayRow({ game, play, isTimeHidden, onPress }: PlayRowProps): ReactNode {
  const { fontScale } = useWindowDimensions();
  const hasLargeText = useHasLargeText();
  const { event, scoreA, scoreB } = play;
  return (
    <ListRow
      title={formatPlay(event, game.players)}
      subtitle={isTimeHidden ? undefined : formatDuration(event.atSec)}
      leading={
        <View style={{ minWidth: BADGE_TEXT_WIDTH * fontScale + spacing.md }}>
          <PlayBadge sport={game.sport} event={event} />
        </View>
      }
      trailing={event.points > 0 && <Text variant="tableCellStrong">{`${scoreA}–${scoreB}`}</Text>}
      hasChevron={onPress !== undefined && !hasLargeText}
      onPress={onPress}
    />
  );
}
