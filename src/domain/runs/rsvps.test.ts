import { buildRsvp, buildRun } from '@testing/builders/runs';
import { buildUserSummary } from '@testing/builders/users';
import { applyRsvp, needsAnswerConfirmation } from './rsvps';

const viewer = buildUserSummary();
const ben = buildUserSummary({ id: 'ben', displayName: 'Ben Cole' });

function buildUnansweredRun(overrides = {}) {
  return buildRun({
    viewerAnswer: null,
    rsvps: [buildRsvp({ user: ben })],
    membersWithoutRsvp: [viewer],
    ...overrides,
  });
}

function buildRunWithWaitlist() {
  return buildRun({ capacity: 1, rsvps: [buildRsvp(), buildRsvp({ user: ben, waitlistPosition: 1 })] });
}

test('moves a viewer who answers going from No reply into the headcount', () => {
  expect(applyRsvp(buildUnansweredRun(), viewer, 'going')).toMatchObject({
    headcount: 2,
    firstGoingUsers: [ben, viewer],
    membersWithoutRsvp: [],
  });
});

test('excludes a maybe from the headcount', () => {
  expect(applyRsvp(buildUnansweredRun(), viewer, 'maybe').headcount).toBe(1);
});

test('waitlists the viewer when members and guests fill the capacity', () => {
  const run = buildUnansweredRun({ capacity: 3, guestCount: 2, headcount: 3 });

  expect(applyRsvp(run, viewer, 'going')).toMatchObject({ headcount: 3, viewerWaitlistPosition: 1 });
});

test('promotes the first waitlisted player when the viewer answers out', () => {
  expect(applyRsvp(buildRunWithWaitlist(), viewer, 'out').firstGoingUsers).toEqual([ben]);
});

test('keeps the spot of a viewer who repeats going', () => {
  expect(applyRsvp(buildRunWithWaitlist(), viewer, 'going').viewerWaitlistPosition).toBeNull();
});

test('reports a spot as contested while another player is waitlisted', () => {
  expect(needsAnswerConfirmation(buildRunWithWaitlist())).toBe(true);
});

test('does not report a spot in a full run without a waitlist as contested', () => {
  expect(needsAnswerConfirmation(buildRun({ capacity: 1 }))).toBe(false);
});
