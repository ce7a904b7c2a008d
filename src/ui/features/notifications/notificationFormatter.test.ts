import { buildMessage, SENDER } from '@testing/builders/chat';
import { buildNotification, NOTIFICATION_SQUAD } from '@testing/builders/notifications';
import { buildRun, RUN_ID } from '@testing/builders/runs';
import { SQUAD_ID } from '@testing/builders/squads';
import { buildUserSummary, USER_ID } from '@testing/builders/users';
import { parseDeepLink } from '@ui/app/navigation/deepLinks';
import { initializeI18n } from '@ui/shared/i18n';
import { notificationFormatter } from './notificationFormatter';
import { getNotificationTarget } from './notificationTarget';

const SUBJECT_ID = '99999999-9999-4999-8999-999999999999';
const RUN_BODY = 'Basketball · Tue, Jan 13, 2099 at 6:30\u00a0PM\nRiverside Park, Court 2';

const squad = NOTIFICATION_SQUAD;
const run = buildRun({ startsAt: new Date('2099-01-13T18:30').toISOString() });
const SUBJECTS_BY_KIND = {
  run_created: { squad, run },
  run_changed: { squad, run },
  run_cancelled: { squad, run },
  waitlist_promoted: { squad, run },
  squad_invite: { squad },
  chat: { squad },
  drafted: { game: { id: SUBJECT_ID, sport: 'soccer' } },
  tagged: { game: { id: SUBJECT_ID, sport: 'soccer' } },
  champion: { squad, season: { id: SUBJECT_ID, name: 'Fall 2026', champion: SENDER } },
};

function buildNotificationOfKind(kind) {
  return buildNotification({ kind, ...SUBJECTS_BY_KIND[kind] });
}

function formatNotification(notification) {
  return notificationFormatter.formatNotification(notification, USER_ID);
}

beforeAll(initializeI18n);

test.each([
  ['run_created', 'New run in Tuesday Hoops', RUN_BODY],
  ['run_changed', 'Run changed in Tuesday Hoops', RUN_BODY],
  ['run_cancelled', 'Run cancelled in Tuesday Hoops', RUN_BODY],
  ['waitlist_promoted', "You're in! A spot opened in Tuesday Hoops", RUN_BODY],
  ['friend_request', 'Friend request', 'Ben Cole wants to be your friend.'],
  ['squad_invite', 'Squad invite', 'Ben Cole invited you to Tuesday Hoops.'],
  ['drafted', 'You were drafted', 'Ben Cole added you to a game.'],
  ['tagged', "You're in a highlight", 'Ben Cole tagged you in a clip.'],
  ['guest_link', 'Are these your games?', 'Ben Cole wants to add your guest games to your career.'],
  ['champion', 'Fall 2026 has a champion', 'Ben Cole took the crown in Tuesday Hoops.'],
  ['chat', 'Tuesday Hoops', 'Ben Cole sent a message.'],
  ['league_started', 'Runback', 'Something new happened in your squads.'],
])('formats %s', (kind, title, body) => {
  expect(formatNotification(buildNotificationOfKind(kind))).toMatchObject({ title, body });
});

test.each([
  ['run_created', 'RunDetail', { runId: RUN_ID }],
  ['friend_request', 'Friends', undefined],
  ['squad_invite', 'Tabs', { screen: 'Squads' }],
  ['drafted', 'Game', { gameId: SUBJECT_ID }],
  ['tagged', 'HighlightList', { source: { type: 'game', gameId: SUBJECT_ID } }],
  ['guest_link', 'Guests', { tab: 'incoming' }],
  ['champion', 'SeasonDetail', { seasonId: SUBJECT_ID }],
  ['chat', 'SquadDetail', { squadId: SQUAD_ID, tab: 'chat' }],
])('opens %s at %s from its link and from the list', (kind, name, params) => {
  const openedScreens = [];
  const recordScreen = (screenName, screenParams) => openedScreens.push({ name: screenName, params: screenParams });
  const target = getNotificationTarget(buildNotificationOfKind(kind));

  target.openScreen({ push: recordScreen, popTo: recordScreen });

  expect(openedScreens).toEqual([{ name, params }]);
  expect(parseDeepLink(target.url)).toEqual({ name, params });
});

test('addresses the champion in the second person', () => {
  const season = { id: SUBJECT_ID, name: 'Fall 2026', champion: buildUserSummary() };

  expect(formatNotification(buildNotification({ kind: 'champion', squad, season }))).toMatchObject({
    title: "You're the champion!",
    body: 'You won Fall 2026 in Tuesday Hoops.',
  });
});

test('names a deleted actor "Former player"', () => {
  const { body } = formatNotification(buildNotification({ kind: 'chat', squad, actor: null }));

  expect(body).toBe('Former player sent a message.');
});

test.each([
  ['Court 2\nat seven', 'Ben Cole: Court 2 at seven'],
  ['', 'Ben Cole: Photo'],
])('formats a message with the text %j as one line', (text, expectedLine) => {
  expect(notificationFormatter.formatMessage(buildMessage(1, { text }), USER_ID)).toBe(expectedLine);
});

test('formats a reminder', () => {
  expect(notificationFormatter.formatReminder(run)).toEqual({
    title: 'Basketball at 6:30\u00a0PM',
    body: 'Your run with Tuesday Hoops starts in an hour at Riverside Park, Court 2.',
    url: `runback://runs/${RUN_ID}`,
  });
});
