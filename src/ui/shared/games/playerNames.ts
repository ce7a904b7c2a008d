import { t } from 'i18next';
import type { Participant } from '@domain/draft/participants';
import type { GamePlayer } from '@domain/generated/api';
import { foldText } from '@domain/text';

type NamedPlayer = Pick<GamePlayer, 'user' | 'guestName' | 'isDeletedUser'>;

export function getPlayerName({ user, guestName, isDeletedUser }: NamedPlayer): string {
  return user?.displayName ?? guestName ?? t(isDeletedUser ? 'games.formerPlayer' : 'games.unnamedGuest');
}

/** Returns the forms of a name from the shortest to the longest: "Maya", "Maya C.", "Maya Chen". */
function listNameForms(player: Participant): string[] {
  const name = getPlayerName(player);
  const [firstWord = name, ...otherWords] = name.split(/\s+/);
  const [lastInitial] = Array.from(otherWords.at(-1) ?? '');
  // A guest's name is often a nickname, such as "Big Mike", whose first word does not identify them.
  return player.user && lastInitial ? [firstWord, `${firstWord} ${lastInitial}.`, name] : [name];
}

function hasNameForm(player: Participant, form: string): boolean {
  return listNameForms(player).some(otherForm => foldText(otherForm) === foldText(form));
}

/** Returns the shortest form of the name that no other of `players` has. Players with the same name are numbered. */
export function getShortPlayerName(player: Participant, players: Participant[]): string {
  const otherPlayers = players.filter(({ id }) => id !== player.id);
  const uniqueForm = listNameForms(player).find(form => !otherPlayers.some(other => hasNameForm(other, form)));
  if (uniqueForm) {
    return uniqueForm;
  }
  const name = getPlayerName(player);
  const namesakes = players.filter(other => foldText(getPlayerName(other)) === foldText(name));
  return namesakes.length > 1 ? `${name} ${namesakes.findIndex(({ id }) => id === player.id) + 1}` : name;
}
