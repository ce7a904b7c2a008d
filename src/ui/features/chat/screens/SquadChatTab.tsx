import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useSquad } from '@data/squads/queries';
import type { Squad } from '@domain/generated/api';
import { Column, QueryContent, ScrollContent, StateView } from '@ui/shared/components';
import { mdiForumOutline } from '@ui/shared/generated/icons';
import { ChatSkeleton } from '../components/ChatSkeleton';
import { Composer } from '../components/Composer';
import { MessageList } from '../components/MessageList';
import { MessageSheet, type MessageSelection } from '../components/MessageSheet';
import { useChat } from '../hooks/useChat';

function SquadChat({ squad }: { squad: Squad }): ReactNode {
  const { t } = useTranslation();
  const chat = useChat(squad);
  const [selection, setSelection] = useState<MessageSelection | null>(null);
  return (
    <Column fill>
      {chat.messages.length > 0 ? (
        <MessageList chat={chat} onSelect={setSelection} />
      ) : (
        <ScrollContent>
          <QueryContent query={chat.historyQuery} skeleton={<ChatSkeleton />}>
            {() => <StateView icon={mdiForumOutline} title={t('chat.emptyTitle')} message={t('chat.emptyMessage')} />}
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
