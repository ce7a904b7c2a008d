import type { UserSummary } from './generated/api';
import { foldText, normalizeIdentifier } from './text';

/** Returns the users whose name or handle contains `searchText`, ignoring case, accents and a leading `@`. */
export function filterUsers(users: UserSummary[], searchText: string): UserSummary[] {
  const pattern = foldText(normalizeIdentifier(searchText));
  return users.filter(user => user.handle.includes(pattern) || foldText(user.displayName).includes(pattern));
}
