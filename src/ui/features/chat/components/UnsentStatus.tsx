import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useSession } from '@data/session/contexts';
import type { UnsentMessage } from '@domain/chat/messages';
import { Column, Icon, Row, Text, TextButton } from '@ui/shared/components';
import { formatErrorCode } from '@ui/shared/format/errors';
import { mdiClockOutline } from '@ui/shared/generated/icons';

export function UnsentStatus({ message, onDiscard }: { message: UnsentMessage; onDiscard: () => void }): ReactNode {
  const { t } = useTranslation();
  const { chat } = useSession();

  if (message.rejectionCode === null) {
    return (
      <Row gap="xs">
        <Icon path={mdiClockOutline} size={14} color="textSecondary" />
        <Text variant="caption" color="textSecondary">
          {t('chat.message.pending')}
        </Text>
      </Row>
    );
  }
  return (
    <Column align="flex-end">
      <Text role="alert" variant="caption" color="danger" align="right">
        {t('chat.message.rejected', { reason: formatErrorCode(message.rejectionCode) })}
      </Text>
      <Row gap="lg">
        <TextButton label={t('chat.menu.discard')} color="textSecondary" onPress={onDiscard} />
        <TextButton label={t('common.retry')} onPress={() => chat.retryRejectedMessage(message)} />
      </Row>
    </Column>
  );
}
