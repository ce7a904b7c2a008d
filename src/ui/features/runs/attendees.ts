import { t } from 'i18next';
import type { RsvpAnswer, Run, UserSummary } from '@domain/generated/api';
import type { Tab } from '@ui/shared/components';

export type AttendeeGroup = RsvpAnswer | 'noReply';

interface Member {
  user: UserSummary;
  waitlistPosition: number | null;
}

export type AttendeeItem = ({ type: 'member' } & Member) | { type: 'guests' } | { type: 'empty'; group: AttendeeGroup };

const GROUPS: AttendeeGroup[] = ['going', 'maybe', 'out', 'noReply'];

function listMembers(run: Run, group: AttendeeGroup): Member[] {
  return group === 'noReply'
    ? run.membersWithoutRsvp.map(user => ({ user, waitlistPosition: null }))
    : run.rsvps.filter(rsvp => rsvp.answer === group);
}

/** The count of Going is the headcount: it includes guests and excludes the waitlist. */
export function listAttendeeTabs(run: Run): Tab<AttendeeGroup>[] {
  return GROUPS.map(group => ({
    key: group,
    label: group === 'noReply' ? t('runs.attendees.noReply') : t(`runs.answers.${group}`),
    count: group === 'going' ? run.headcount : listMembers(run, group).length,
  }));
}

/** An empty group has a placeholder row, so that the list keeps its scroll position when the tab changes. */
export function listAttendeeItems(run: Run, group: AttendeeGroup): AttendeeItem[] {
  const members = listMembers(run, group).map(member => ({ type: 'member' as const, ...member }));
  const guests: AttendeeItem[] = group === 'going' && run.guestCount > 0 ? [{ type: 'guests' }] : [];
  const items = [
    ...members.filter(member => member.waitlistPosition === null),
    ...guests,
    ...members.filter(member => member.waitlistPosition !== null),
  ];
  return items.length > 0 ? items : [{ type: 'empty', group }];
}
