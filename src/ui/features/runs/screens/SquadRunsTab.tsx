import type { ReactNode } from 'react';

export function SquadRunsTab(_props: { squadId: string }): ReactNode {
  return null;
}
