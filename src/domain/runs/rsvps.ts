import type { Rsvp, RsvpAnswer, Run, RunSummary, UserSummary } from '../generated/api';

const FIRST_GOING_USER_COUNT = 3;

export function isFull({ capacity, headcount }: RunSummary): boolean {
  return capacity !== null && headcount >= capacity;
}

/** True when another answer would hand the viewer's spot to a waitlisted player. */
export function needsAnswerConfirmation(run: Run): boolean {
  const isInHeadcount = run.viewerAnswer === 'going' && run.viewerWaitlistPosition === null;
  return isInHeadcount && run.rsvps.some(rsvp => rsvp.waitlistPosition !== null);
}

/** Fills the capacity in the order of answering. */
function assignWaitlistPositions(rsvps: Rsvp[], { capacity, guestCount }: Run): Rsvp[] {
  const memberCapacity = (capacity ?? Infinity) - guestCount;
  const goingRsvps = rsvps.filter(rsvp => rsvp.answer === 'going');
  return rsvps.map(rsvp => {
    const position = goingRsvps.indexOf(rsvp) + 1 - memberCapacity;
    return { ...rsvp, waitlistPosition: position > 0 ? position : null };
  });
}

/** Predicts the run that the server returns after `viewer` gives `answer`. */
export function applyRsvp(run: Run, viewer: UserSummary, answer: RsvpAnswer): Run {
  if (run.viewerAnswer === answer) {
    return run;
  }
  const otherRsvps = run.rsvps.filter(rsvp => rsvp.user.id !== viewer.id);
  const rsvps = assignWaitlistPositions([...otherRsvps, { user: viewer, answer, waitlistPosition: null }], run);
  const goingUsers = rsvps
    .filter(rsvp => rsvp.answer === 'going' && rsvp.waitlistPosition === null)
    .map(rsvp => rsvp.user);
  return {
    ...run,
    rsvps,
    headcount: goingUsers.length + run.guestCount,
    firstGoingUsers: goingUsers.slice(0, FIRST_GOING_USER_COUNT),
    membersWithoutRsvp: run.membersWithoutRsvp.filter(user => user.id !== viewer.id),
    viewerAnswer: answer,
    viewerWaitlistPosition: rsvps.at(-1)?.waitlistPosition ?? null,
  };
}
