import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { hasDraftContent } from '@data/chat/draftStore';
import { useMessageDraft, useUnsentMessages } from '@data/chat/queries';
import { useSession } from '@data/session/contexts';
import { ConfirmationSheet, StateView } from '@ui/shared/components';
import { mdiAlertCircleOutline } from '@ui/shared/generated/icons';
import { OrphanedMessage } from './OrphanedMessage';

/** Lets the user read and discard what they did not send to a squad that they are no longer in. */
export function OrphanedMessagesCard({ channelId }: { channelId: string }): ReactNode {
  const { t } = useTranslation();
  const { chat } = useSession();
  const messages = useUnsentMessages(channelId);
  const draft = useMessageDraft(channelId);
  const [isReviewing, setIsReviewing] = useState(false);
  const hasDraft = hasDraftContent(draft);
  const count = messages.length + (hasDraft ? 1 : 0);

  return (
    <>
      <StateView
        isCompact
        icon={mdiAlertCircleOutline}
        iconColor="warning"
        title={t('squads.orphanedMessages.title', { count })}
        message={t('squads.orphanedMessages.reason', { count })}
        action={{ label: t('squads.orphanedMessages.review', { count }), onPress: () => setIsReviewing(true) }}
      />
      {isReviewing && (
        <ConfirmationSheet
          title={t('squads.orphanedMessages.title', { count })}
          message={t('squads.orphanedMessages.discardMessage', { count })}
          confirmLabel={t('squads.orphanedMessages.discard', { count })}
          cancelLabel={t('squads.orphanedMessages.keep')}
          onConfirm={() => chat.discardUnsentContent(channelId)}
          onClose={() => setIsReviewing(false)}
        >
          {messages.map(({ id, text, image }) => (
            <OrphanedMessage key={id} text={text} image={image} />
          ))}
          {hasDraft && <OrphanedMessage {...draft} />}
        </ConfirmationSheet>
      )}
    </>
  );
}
