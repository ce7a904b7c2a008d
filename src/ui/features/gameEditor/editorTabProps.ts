import type { Game } from '@domain/generated/api';

export interface EditorTabProps {
  game: Game;
  /** Runs a write with the editor's pending state and error toast. */
  runEdit: (writeGame: () => Promise<void>) => void;
}
