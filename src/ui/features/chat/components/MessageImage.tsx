import { useState, type ReactNode } from 'react';
import { Image, StyleSheet } from 'react-native';
import { useTranslation } from 'react-i18next';
import { useLocalImageUri } from '@data/chat/queries';
import { useIsOnline } from '@data/query/useIsOnline';
import { Icon, Text, Touchable } from '@ui/shared/components';
import { mdiImageOffOutline, mdiImageOutline } from '@ui/shared/generated/icons';
import { useAppNavigation } from '@ui/shared/navigation/useAppNavigation';
import { createThemedStyles, radius, sizes, spacing } from '@ui/shared/theme';
import type { MenuTriggerProps } from './MessageBubbles';

const WIDTH = 216;
const MIN_HEIGHT = 108;
const MAX_HEIGHT = 288;

interface MessageImageProps {
  image: { id: string; width: number; height: number };
  uri: string | null;
  label: string;
  senderName: string;
  createdAt: string;
  menuTrigger: MenuTriggerProps;
}

/** The size follows from `image`, so the list does not move when the file loads. */
export function MessageImage({ image, uri, label, senderName, createdAt, menuTrigger }: MessageImageProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useAppNavigation();
  const isOnline = useIsOnline();
  const [failure, setFailure] = useState<{ uri: string; wasOnline: boolean } | null>(null);
  // The list reuses this component for other images, and a load that failed offline is repeated online.
  const hasFailed = failure?.uri === uri && failure.wasOnline === isOnline;
  const height = Math.min(Math.max((WIDTH * image.height) / image.width, MIN_HEIGHT), MAX_HEIGHT);
  return (
    <Touchable
      role="button"
      label={label}
      onPress={uri ? () => navigation.navigate('ImageViewer', { uri, senderName, createdAt }) : undefined}
      style={[styles.frame, { height }]}
      {...menuTrigger}
    >
      <Icon path={hasFailed ? mdiImageOffOutline : mdiImageOutline} size={32} color="textSecondary" />
      {hasFailed && (
        <Text variant="caption" color="textSecondary">
          {t('chat.message.photoFailed')}
        </Text>
      )}
      {uri && !hasFailed && (
        <Image
          key={uri}
          source={{ uri }}
          resizeMethod="resize"
          onError={() => setFailure({ uri, wasOnline: isOnline })}
          style={StyleSheet.absoluteFill}
        />
      )}
    </Touchable>
  );
}

export function UnsentMessageImage(props: Omit<MessageImageProps, 'uri'>): ReactNode {
  return <MessageImage uri={useLocalImageUri(props.image.id)} {...props} />;
}

const useStyles = createThemedStyles(({ colors }) => ({
  frame: {
    width: WIDTH,
    alignItems: 'center',
    gap: spacing.xs,
    borderRadius: radius.bubble,
    borderWidth: sizes.border,
    borderColor: colors.border,
    backgroundColor: colors.surfaceRaised,
    overflow: 'hidden',
  },
}));
