import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { deleteMessage } from '@data/chat/mutations';
import { useSession } from '@data/session/contexts';
import { splitLinks } from '@domain/chat/links';
import type { ChatMessage, UnsentMessage } from '@domain/chat/messages';
import type { Message, UserSummary } from '@domain/generated/api';
import { ConfirmationSheet, MenuSheet, type MenuItem } from '@ui/shared/components';
import {
  mdiAccountCancelOutline,
  mdiContentCopy,
  mdiFlagOutline,
  mdiOpenInNew,
  mdiTrashCanOutline,
} from '@ui/shared/generated/icons';
import { BlockSheet } from '@ui/shared/moderation/BlockSheet';
import { ReportSheet } from '@ui/shared/moderation/ReportSheet';
import { showErrorToast, showSuccessToast } from '@ui/shared/toast/toastStore';
import { MessageQuote } from './MessageQuote';

export type MessageSelection =
  | { sheet: 'menu'; message: ChatMessage }
  | { sheet: 'discard'; message: UnsentMessage }
  | { sheet: 'delete' | 'report'; message: Message }
  | { sheet: 'block'; sender: UserSummary };

interface SelectionProps {
  isAdmin: boolean;
  /** Null closes the sheet. */
  onSelect: (selection: MessageSelection | null) => void;
}

function MessageMenu({ message, isAdmin, onSelect }: SelectionProps & { message: ChatMessage }): ReactNode {
  const { t } = useTranslation();
  const { device, userId } = useSession();

  function copyText(): void {
    device.sharing.copyText(message.text);
    showSuccessToast(t('chat.menu.copied'));
  }

  /** A screen reader cannot reach a link inside the bubble. */
  function listLinkItems(): MenuItem[] {
    const urls = new Set(splitLinks(message.text).flatMap(segment => segment.url ?? []));
    return [...urls].map(url => ({
      icon: mdiOpenInNew,
      label: t('chat.menu.openLink', { url: url.replace(/^https:\/\//, '') }),
      onPress: () => void device.links.openUrl(url).catch(showErrorToast),
    }));
  }

  function createDestructiveItem(icon: string, label: string, selection: MessageSelection): MenuItem {
    return { icon, label, isDestructive: true, onPress: () => onSelect(selection) };
  }

  function listDestructiveItems(): (MenuItem | false)[] {
    if (message.status === 'unsent') {
      return [createDestructiveItem(mdiTrashCanOutline, t('chat.menu.discard'), { sheet: 'discard', message })];
    }
    const { sender } = message;
    const deleteItem = createDestructiveItem(mdiTrashCanOutline, t('chat.menu.delete'), { sheet: 'delete', message });
    if (!sender || sender.id === userId) {
      return [deleteItem];
    }
    const blockLabel = t('chat.menu.block', { name: sender.displayName });
    return [
      isAdmin && deleteItem,
      createDestructiveItem(mdiFlagOutline, t('chat.menu.report'), { sheet: 'report', message }),
      createDestructiveItem(mdiAccountCancelOutline, blockLabel, { sheet: 'block', sender }),
    ];
  }

  return (
    <MenuSheet
      title={t('chat.menu.title')}
      items={[
        message.text !== '' && { icon: mdiContentCopy, label: t('chat.menu.copy'), onPress: copyText },
        ...listLinkItems(),
        ...listDestructiveItems(),
      ]}
      onClose={() => onSelect(null)}
    >
      <MessageQuote message={message} />
    </MenuSheet>
  );
}

export function MessageSheet({ selection, ...props }: SelectionProps & { selection: MessageSelection }): ReactNode {
  const { t } = useTranslation();
  const session = useSession();

  function closeSheet(): void {
    props.onSelect(null);
  }

  switch (selection.sheet) {
    case 'menu':
      return <MessageMenu message={selection.message} {...props} />;
    case 'report':
      return <ReportSheet subjectType="message" subjectId={selection.message.id} onClose={closeSheet} />;
    case 'block':
      return <BlockSheet user={selection.sender} onClose={closeSheet} />;
    case 'delete':
      return (
        <ConfirmationSheet
          title={t('chat.deletion.title')}
          message={t('chat.deletion.message')}
          confirmLabel={t('chat.deletion.confirm')}
          onConfirm={() => deleteMessage(session, selection.message)}
          onClose={closeSheet}
        >
          <MessageQuote message={selection.message} />
        </ConfirmationSheet>
      );
    case 'discard':
      return (
        <ConfirmationSheet
          title={t('chat.discarding.title')}
          message={t('chat.discarding.message')}
          confirmLabel={t('chat.menu.discard')}
          onConfirm={() => session.chat.removeUnsentMessage(selection.message)}
          onClose={closeSheet}
        >
          <MessageQuote message={selection.message} />
        </ConfirmationSheet>
      );
  }
}
