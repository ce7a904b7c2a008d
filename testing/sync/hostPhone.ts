import { setImmediate } from 'node:timers/promises';
import { startGameSync } from '@data/games/gameSync';
import { queryKeys } from '@data/query/queryKeys';
import { createFakeHeadlessServices } from '../device/fakeHeadlessServices';
import { createTestSessionContext } from '../sessionContext';
import { createFaultyNetwork } from './faultyNetwork';

/** Runs the app's game sync for `host` over a faulty network, and starts the game of `setup` on it. */
export async function startHostPhone(server, host, setup) {
  const network = createFaultyNetwork();
  const device = { ...createFakeHeadlessServices(), config: { apiUrl: server.apiUrl }, network };
  const context = createTestSessionContext({ device, userId: host.summary.id, token: host.token });
  const phone = {
    network,
    games: undefined,
    /** The game as the phone last calculated it. It is never a response of the server. */
    localGame: undefined,
    /** `{ localGame, serverGame }` for each time that the server's game replaced the record. */
    replacements: [],
    restartApp,
    finishSync,
  };

  function trackRecord(records, previousRecords) {
    phone.localGame = records[setup.id]?.game ?? phone.localGame;
    if (previousRecords[setup.id] && !records[setup.id]) {
      const serverGame = context.queryClient.getQueryData(queryKeys.games.detail(setup.id));
      phone.replacements.push({ localGame: phone.localGame, serverGame });
    }
  }

  async function startApp() {
    phone.games = await startGameSync(context);
    phone.games.records.subscribe(trackRecord);
  }

  async function restartApp() {
    phone.games.stop();
    // The in-memory storage completes its writes within one turn of the event loop.
    await setImmediate();
    await startApp();
  }

  /** Sends everything without faults, lets the delayed requests arrive last, and stops the app. */
  async function finishSync() {
    network.faults.length = 0;
    // The first call can join a request that is already failing.
    await phone.games.synchronize();
    await phone.games.synchronize();
    await network.deliverDelayedRequests();
    phone.games.stop();
  }

  await startApp();
  phone.games.startGame(setup);
  return phone;
}
