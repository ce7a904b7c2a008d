import type { ReactNode } from 'react';

export function SquadSeasonsTab(_props: { squadId: string }): ReactNode {
  return null;
}
