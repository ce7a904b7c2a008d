import type { UserSummary } from './generated/api';
import { filterBySearchText, foldText } from './text';

export function listUserSearchKeys(user: UserSummary): string[] {
  return [foldText(user.displayName), user.handle];
}

export function filterUsers(users: UserSummary[], searchText: string): UserSummary[] {
  return filterBySearchText(users, searchText, listUserSearchKeys);
}
