import { useEffect, useState } from 'react';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/shallow';
import type { MessageHistory } from '@domain/chat/history';
import type { MessageDraft, UnsentMessage } from '@domain/chat/messages';
import type { Channel } from '@domain/generated/api';
import { readBody } from '../api/client';
import { queryKeys } from '../query/queryKeys';
import { useSession } from '../session/contexts';
import { useSquads } from '../squads/queries';
import { EMPTY_DRAFT, hasDraftContent } from './draftStore';
import { createHistoryOptions } from './history';
import { findLocalImageUri } from './localImages';
import { listUnsentMessages } from './outbox';

/** The channel of each of the user's squads, latest message first. */
export function useChannels(): UseQueryResult<Channel[]> {
  const { api } = useSession();
  return useQuery({ queryKey: queryKeys.channels, queryFn: async () => (await readBody(api.GET('/channels'))).items });
}

/** Undefined until the channels have loaded. */
export function useSquadChannel(squadId: string): Channel | undefined {
  return useChannels().data?.find(channel => channel.squadId === squadId);
}

/** The unread messages of every channel that is not muted. */
export function useUnreadMessageCount(): number {
  const { data: channels = [] } = useChannels();
  return channels.reduce((sum, channel) => sum + (channel.isMuted ? 0 : channel.unreadCount), 0);
}

export function useMessageHistory(channelId: string): UseQueryResult<MessageHistory> {
  return useQuery(createHistoryOptions(useSession(), channelId));
}

export function useMessageDraft(channelId: string): MessageDraft {
  return useStore(useSession().chat.drafts.records, drafts => drafts[channelId] ?? EMPTY_DRAFT);
}

/** In sending order. */
export function useUnsentMessages(channelId: string): UnsentMessage[] {
  return useStore(
    useSession().chat.unsentMessages,
    useShallow(records => listUnsentMessages(records, channelId)),
  );
}

/** The channels of former squads that have a draft or an unsent message. Empty until the squads have loaded. */
export function useOrphanedChannelIds(): string[] {
  const { chat } = useSession();
  const squads = useSquads().data;
  const messageChannelIds = useStore(
    chat.unsentMessages,
    useShallow(messages => Object.values(messages).map(message => message.channelId)),
  );
  const draftChannelIds = useStore(
    chat.drafts.records,
    useShallow(drafts => Object.entries(drafts).flatMap(([id, draft]) => (hasDraftContent(draft) ? id : []))),
  );
  const channelIds = [...new Set([...messageChannelIds, ...draftChannelIds])];
  return squads ? channelIds.filter(channelId => !squads.some(squad => squad.chatChannelId === channelId)) : [];
}

/** The URI of the image of a draft or an unsent message. Null while it is looked up, and when the file is missing. */
export function useLocalImageUri(imageId: string): string | null {
  const { device, reportError } = useSession();
  const [uri, setUri] = useState<string | null>(null);
  useEffect(() => {
    findLocalImageUri(device.files, imageId).then(setUri, reportError);
  }, [device, imageId, reportError]);
  return uri;
}
