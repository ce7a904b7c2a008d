import { createFriendship } from '../../support/friends.ts';
import { buildGuest, playGame, startGame } from '../../support/games.ts';
import { createGuestLink } from '../../support/guestLinks.ts';
import { createHighlight } from '../../support/highlights.ts';
import { uploadImage } from '../../support/images.ts';
import { createMessage } from '../../support/messages.ts';
import { createRun } from '../../support/runs.ts';
import { startSeason } from '../../support/seasons.ts';
import { createSquad } from '../../support/squads.ts';

export const PRIVATE_TEXT = 'Members only';

/** Creates an `owner` with one resource of each kind. Every name and text that only their squad sees is PRIVATE_TEXT. */
export async function createUserData(server, { timeZone, gameFields, runFields, seasonFields } = {}) {
  const [owner, friend] = await Promise.all([server.createUser(), server.createUser()]);
  await createFriendship(owner, friend);
  const squad = await createSquad(owner, { name: PRIVATE_TEXT, members: [friend], timeZone });
  const season = await startSeason(owner, squad, { name: PRIVATE_TEXT, ...seasonFields });
  const run = await createRun(owner, squad, { locationText: PRIVATE_TEXT, ...runFields });
  const guest = buildGuest(PRIVATE_TEXT);
  const gameOptions = { squadId: squad.id, teamB: [guest], ...gameFields };
  const liveGame = await startGame(owner, { ...gameOptions, runId: run.id });
  const game = await playGame(owner, { ...gameOptions, stats: [[owner, 'two_pointer']] });
  const guestLink = await createGuestLink(owner, guest, friend);
  const highlight = await createHighlight(owner, liveGame);
  const { body: image } = await uploadImage(owner, { kind: 'photo' });
  const message = await createMessage(owner, squad.chatChannelId, { text: PRIVATE_TEXT, imageId: image.id });
  const [notification] = (await friend.get('/notifications')).body.items;

  const resources = [owner, squad, season, run, liveGame, game, guestLink, highlight, image, message, notification];
  return {
    owner,
    ids: [...resources, game.players[0], game.events[0]].map(({ id }) => id).concat(squad.chatChannelId, guest.guestId),
    readUrls: [
      ...['', '/members', '/stats', '/seasons', '/active-season'].map(path => `/squads/${squad.id}${path}`),
      ...['', '/recap', '/calendar.ics'].map(path => `/runs/${run.id}${path}`),
      ...['/career', '/insights', '/highlights'].map(path => `/users/${owner.id}${path}`),
      ...[game, liveGame].flatMap(({ id }) => [`/games/${id}`, `/games/${id}/highlights`]),
      ...['/games', '/runs'].map(path => `${path}?squadId=${squad.id}`),
      `/seasons/${season.id}`,
      `/channels/${squad.chatChannelId}/messages`,
      '/friends/leaderboard',
      '/me/games.csv',
    ],
  };
}

export function readUserData({ owner, readUrls }) {
  return Promise.all(
    readUrls.map(async url => {
      const { status, body } = await owner.get(url);
      return { url, status, body };
    }),
  );
}
