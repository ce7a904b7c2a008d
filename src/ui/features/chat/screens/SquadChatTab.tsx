import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useSquad } from '@data/squads/queries';
import type { Squad } from '@domain/generated/api';
import { Column, QueryContent, ScrollContent, StateView } from '@ui/shared/components';
import { mdiAccountPlusOutline, mdiForumOutline } from '@ui/shared/generated/icons';
import { useAppNavigation } from '@ui/shared/navigation/useAppNavigation';
import { ChatSkeleton } from '../components/ChatSkeleton';
import { Composer } from '../components/Composer';
import { MessageList } from '../components/MessageList';
import { MessageSheet, type MessageSelection } from '../components/MessageSheet';
import { useChat } from '../hooks/useChat';

function EmptyChat({ squad }: { squad: Squad }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const isSoleMember = squad.memberCount === 1;
  const inviteAction = {
    icon: mdiAccountPlusOutline,
    label: t('squads.members.invite'),
    onPress: () => navigation.navigate('SquadInvite', { squadId: squad.id }),
  };
  return (
    <StateView
      icon={mdiForumOutline}
      title={t('chat.emptyTitle')}
      message={t(isSoleMember ? 'chat.aloneMessage' : 'chat.emptyMessage')}
      action={isSoleMember ? inviteAction : undefined}
    />
  );
}

function SquadChat({ squad }: { squad: Squad }): ReactNode {
  const chat = useChat(squad);
  const [selection, setSelection] = useState<MessageSelection | null>(null);
  return (
    <Column fill>
      {chat.messages.length > 0 ? (
        <MessageList chat={chat} onSelect={setSelection} />
      ) : (
        <ScrollContent>
          <QueryContent query={chat.historyQuery} skeleton={<ChatSkeleton />}>
            {() => <EmptyChat squad={squad} />}
          </QueryContent>
        </ScrollContent>
      )}
      <Composer channelId={squad.chatChannelId} />
      {selection && <MessageSheet selection={selection} isAdmin={squad.role === 'admin'} onSelect={setSelection} />}
    </Column>
  );
}

export function SquadChatTab({ squadId }: { squadId: string }): ReactNode {
  const squad = useSquad(squadId).data;
  return squad && <SquadChat squad={squad} />;
}
