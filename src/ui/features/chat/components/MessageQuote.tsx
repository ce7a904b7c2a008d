import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useSession } from '@data/session/contexts';
import type { ChatMessage } from '@domain/chat/messages';
import { Column, Text } from '@ui/shared/components';
import { getSenderName } from '@ui/shared/squads/messageText';
import { createThemedStyles, radius, spacing } from '@ui/shared/theme';
import { formatSentTime } from '../sentTime';

/** Shows which message a sheet is about, because the sheet can cover it. */
export function MessageQuote({ message }: { message: ChatMessage }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { userId } = useSession();
  return (
    <Column accessible gap="xxs" style={styles.quote}>
      <Text variant="caption" color="textSecondary" numberOfLines={2}>
        {`${getSenderName(message, userId)} · ${formatSentTime(message.createdAt)}`}
      </Text>
      <Text numberOfLines={2}>{message.text || t('chat.message.photo')}</Text>
    </Column>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  quote: {
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radius.card,
    borderBottomLeftRadius: radius.bar,
    backgroundColor: colors.surfaceRaised,
  },
}));
