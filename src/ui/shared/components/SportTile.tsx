import type { ReactNode } from 'react';
import type { Sport } from '@domain/generated/api';
import { SPORT_ICONS } from '../artwork/sportIcons';
import { radius, SPORT_COLORS } from '../theme';
import { Icon } from './Icon';
import { Column } from './Stack';

export function SportTile({ sport, size = 40 }: { sport: Sport; size?: number }): ReactNode {
  return (
    <Column
      align="center"
      justify="center"
      style={{ width: size, height: size, borderRadius: radius.chip, backgroundColor: SPORT_COLORS[sport] }}
    >
      <Icon path={SPORT_ICONS[sport]} size={size * 0.6} color="onArtwork" />
    </Column>
  );
}
