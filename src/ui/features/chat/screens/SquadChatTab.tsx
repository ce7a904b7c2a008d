import type { ReactNode } from 'react';

export function SquadChatTab(_props: { squadId: string }): ReactNode {
  return null;
}
