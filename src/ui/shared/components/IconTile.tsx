import type { ReactNode } from 'react';
import { getTint, radius, useTheme, type ColorName } from '../theme';
import { Icon } from './Icon';
import { Column } from './Stack';

interface IconTileProps {
  icon: string;
  color?: ColorName;
  size?: number;
}

/** An icon on a tint of its color, for the start of a row. */
export function IconTile({ icon, color = 'primary', size = 36 }: IconTileProps): ReactNode {
  const { colors } = useTheme();
  return (
    <Column
      align="center"
      justify="center"
      style={{ width: size, height: size, borderRadius: radius.chip, backgroundColor: getTint(colors[color]) }}
    >
      <Icon path={icon} size={size * 0.55} color={color} hasFixedSize />
    </Column>
  );
}
