import type { ReactNode } from 'react';
import { Image } from 'react-native';
import { useTranslation } from 'react-i18next';
import { useUnsentImageUri } from '@data/chat/queries';
import { useDevice } from '@data/session/contexts';
import { Column, IconButton, Row, Text } from '@ui/shared/components';
import { mdiContentCopy } from '@ui/shared/generated/icons';
import { createThemedStyles, radius, sizes, spacing } from '@ui/shared/theme';
import { showSuccessToast } from '@ui/shared/toast/toastStore';

const THUMBNAIL_SIZE = 72;

interface OrphanedMessageProps {
  text: string;
  /** An unsent message has the `id` of a stored image, and a draft has the `uri` of a picked one. */
  image: { id: string } | { uri: string } | null;
}

function Thumbnail({ uri }: { uri: string }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Image
      accessible
      aria-label={t('chat.message.photo')}
      source={{ uri }}
      resizeMethod="resize"
      style={styles.thumbnail}
    />
  );
}

function StoredThumbnail({ imageId }: { imageId: string }): ReactNode {
  const { t } = useTranslation();
  const uri = useUnsentImageUri(imageId);
  return uri ? <Thumbnail uri={uri} /> : <Text color="textSecondary">{t('chat.message.photo')}</Text>;
}

export function OrphanedMessage({ text, image }: OrphanedMessageProps): ReactNode {
  const { t } = useTranslation();
  const { sharing } = useDevice();
  const styles = useStyles();

  function copyText(): void {
    sharing.copyText(text);
    showSuccessToast(t('chat.menu.copied'));
  }

  return (
    <Row align="flex-start" style={styles.message}>
      <Column fill gap="sm" style={styles.content}>
        {image && ('uri' in image ? <Thumbnail uri={image.uri} /> : <StoredThumbnail imageId={image.id} />)}
        {text !== '' && <Text>{text}</Text>}
      </Column>
      {text !== '' && (
        <IconButton
          icon={mdiContentCopy}
          iconSize={20}
          color="textSecondary"
          label={t('chat.menu.copy')}
          onPress={copyText}
        />
      )}
    </Row>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  message: {
    paddingLeft: spacing.lg,
    paddingRight: spacing.xs,
    borderRadius: radius.card,
    borderBottomRightRadius: radius.bar,
    backgroundColor: colors.background,
  },
  content: { paddingVertical: spacing.md },
  thumbnail: {
    width: THUMBNAIL_SIZE,
    height: THUMBNAIL_SIZE,
    borderRadius: radius.badge,
    borderWidth: sizes.border,
    borderColor: colors.border,
  },
}));
