import type { ReactNode } from 'react';
import { Image, StyleSheet } from 'react-native';
import type { SquadPreview } from '@domain/generated/api';
import { getSportIcon } from '../artwork/sportIcons';
import { Column, Icon } from '../components';
import { mdiAccountGroup } from '../generated/icons';
import { getSportColor, radius } from '../theme';

interface SquadAvatarProps {
  squad: Pick<SquadPreview, 'photoUrl' | 'sport'>;
  size?: number;
}

/** The tile of the squad's sport stays behind the photo, so it shows while the photo loads and when it cannot load. */
export function SquadAvatar({ squad: { photoUrl, sport }, size = 40 }: SquadAvatarProps): ReactNode {
  return (
    <Column
      aria-hidden
      align="center"
      justify="center"
      style={[styles.tile, { width: size, height: size, backgroundColor: getSportColor(sport) }]}
    >
      <Icon path={sport ? getSportIcon(sport) : mdiAccountGroup} size={size * 0.6} color="onArtwork" hasFixedSize />
      {photoUrl ? <Image source={{ uri: photoUrl }} style={StyleSheet.absoluteFill} /> : null}
    </Column>
  );
}

const styles = StyleSheet.create({ tile: { borderRadius: radius.chip, overflow: 'hidden' } });
