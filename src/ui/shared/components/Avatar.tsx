import type { ReactNode } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import type { UserSummary } from '@domain/generated/api';
import { getInitials } from '@domain/text';
import { AVATAR_COLORS, radius, scaleTextStyle, spacing, useTheme, type ColorName } from '../theme';
import { Row } from './Stack';
import { Text } from './Text';

const DEFAULT_SIZE = 40;
const MAX_STACK_COUNT = 3;

interface AvatarProps {
  name: string;
  url?: string | null;
  size?: number;
  ringColor?: ColorName;
}

function getAvatarColor(name: string): string | undefined {
  const hash = Array.from(name).reduce((sum, character) => sum + character.charCodeAt(0), 0);
  return AVATAR_COLORS[hash % AVATAR_COLORS.length];
}

/** The initials stay behind the picture, so they show while it loads and when it cannot load. */
export function Avatar({ name, url, size = DEFAULT_SIZE, ringColor }: AvatarProps): ReactNode {
  const { colors } = useTheme();
  return (
    <View aria-hidden style={[styles.avatar, { width: size, height: size, backgroundColor: getAvatarColor(name) }]}>
      <Text variant="button" color="onArtwork" allowFontScaling={false} style={scaleTextStyle('button', size / 46)}>
        {getInitials(name)}
      </Text>
      {url ? <Image source={{ uri: url }} style={StyleSheet.absoluteFill} /> : null}
      {ringColor && <View style={[StyleSheet.absoluteFill, styles.ring, { borderColor: colors[ringColor] }]} />}
    </View>
  );
}

/** The first three of `users`, overlapping. */
export function AvatarStack({ users }: { users: UserSummary[] }): ReactNode {
  return (
    <Row>
      {users.slice(0, MAX_STACK_COUNT).map((user, index) => (
        <View key={user.id} style={index > 0 && styles.overlapping}>
          <Avatar name={user.displayName} url={user.avatarUrl} size={28} />
        </View>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  avatar: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.round, overflow: 'hidden' },
  ring: { borderWidth: 3, borderRadius: radius.round },
  overlapping: { marginLeft: -spacing.xs },
});
