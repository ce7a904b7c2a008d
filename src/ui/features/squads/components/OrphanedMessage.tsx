import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useDevice } from '@data/session/contexts';
import type { MessageDraft } from '@domain/chat/messages';
import { Column, IconButton, Row, Text } from '@ui/shared/components';
import { mdiContentCopy } from '@ui/shared/generated/icons';
import { LocalImageThumbnail } from '@ui/shared/squads/LocalImageThumbnail';
import { createThemedStyles, radius, spacing } from '@ui/shared/theme';
import { showSuccessToast } from '@ui/shared/toast/toastStore';

export function OrphanedMessage({ text, image }: MessageDraft): ReactNode {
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
        {image && <LocalImageThumbnail imageId={image.id} label={t('chat.message.photo')} />}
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
}));
