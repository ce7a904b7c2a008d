import { createUser } from './support/api';
import { expect, test } from './support/fixtures';
import { waitForNotification, waitUntilConnected } from './support/notifications';
import { createRun, getRunLink } from './support/runs';
import { createSquad } from './support/squads';

test('a new run is displayed with a link to it', async ({ openApp }) => {
  const [ana, ben] = [await createUser(), await createUser('Ben Cole')];
  const squad = await createSquad(ana, [ben]);
  const page = await openApp(ben);
  await waitUntilConnected(page);

  const run = await createRun(ana, squad);

  expect(await waitForNotification(page, 'New run in Tuesday Hoops')).toMatchObject({ url: getRunLink(run) });
});
