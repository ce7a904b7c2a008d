import type { Participant } from '@domain/draft/participants';
import { getPlayerName } from '../games/playerNames';

export function formatParticipantNames(participants: Participant[]): string {
  return participants.map(getPlayerName).join(', ');
}
