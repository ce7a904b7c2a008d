import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { v4 as createId } from 'uuid';
import { useUserSearch } from '@data/people/queries';
import { useRoster } from '@data/roster/queries';
import { listParticipants, type Draft } from '@domain/draft/draft';
import { normalizeGuestName } from '@domain/draft/guestNames';
import { createGuestParticipant, createUserParticipant, excludeParticipants } from '@domain/draft/participants';
import { createRosterMember, filterRoster, type RosterMember } from '@domain/draft/roster';

export interface RosterSection {
  title: string;
  members: RosterMember[];
  canAddAll?: boolean;
  isNewGuest?: boolean;
}

/** Returns the guest that `searchText` names, or nothing when it is empty or a handle. */
function createNewGuests(searchText: string): RosterMember[] {
  const name = normalizeGuestName(searchText);
  return name === '' || name.startsWith('@') ? [] : [createRosterMember(createGuestParticipant(createId(), name))];
}

/** Lists everyone who matches `searchText` and is not in `draft`. Nobody is listed twice, and no section is empty. */
export function useRosterSections(draft: Draft, searchText: string, firstSection?: RosterSection): RosterSection[] {
  const { t } = useTranslation();
  const roster = useRoster();
  const foundUsers = useUserSearch(searchText).data ?? [];
  const newGuests = useMemo(() => createNewGuests(searchText), [searchText]);

  const sections: RosterSection[] = [
    ...(firstSection ? [firstSection] : []),
    { title: t('startGame.roster.title'), members: roster },
    {
      title: t('startGame.roster.searchResults'),
      members: foundUsers.map(createUserParticipant).map(createRosterMember),
    },
    { title: t('startGame.roster.newGuestTitle'), members: newGuests, isNewGuest: true },
  ];
  return sections
    .map((section, index) => {
      const excluded = [...listParticipants(draft), ...sections.slice(0, index).flatMap(({ members }) => members)];
      return { ...section, members: filterRoster(excludeParticipants(section.members, excluded), searchText) };
    })
    .filter(section => section.members.length > 0);
}
