import type { ReactNode } from 'react';
import type { Sport } from '@domain/generated/api';
import { getSportIcon } from '../artwork/sportIcons';
import { getSportColor, radius } from '../theme';
import { Icon } from './Icon';
import { Column } from './Stack';

export function SportTile({ sport, size = 40 }: { sport: Sport; size?: number }): ReactNode {
  return (
    <Column
      align="center"
      justify="center"
      style={{ width: size, height: size, borderRadius: radius.chip, backgroundColor: getSportColor(sport) }}
    >
      <Icon path={getSportIcon(sport)} size={size * 0.6} color="onArtwork" hasFixedSize />
    </Column>
  );
}
