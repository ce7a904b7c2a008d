import type { Game } from '@domain/generated/api';

export const EDITOR_TABS = ['plays', 'players', 'details'] as const;

export type EditorTab = (typeof EDITOR_TABS)[number];

export interface EditorTabProps {
  game: Game;
  /** Runs a write with the editor's pending state and error toast. */
  runEdit: (writeGame: () => Promise<void>) => void;
}
