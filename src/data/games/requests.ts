import type { Game, paths } from '@domain/generated/api';
import { readBody, type ApiClient } from '../api/client';
import type { GameOperation } from './operations';

type GameUpdateBody = paths['/games/{id}']['put']['requestBody']['content']['application/json'];

function toSettingsBody(game: Game): Omit<GameUpdateBody, 'revision'> {
  const { sport, startedAt, squadId, runId, targetScore, winByTwo, timer } = game;
  const players = game.players.map(({ id, team, user, guestId, guestName }) => ({
    id,
    team,
    userId: user?.id,
    guestId,
    guestName,
  }));
  return { sport, startedAt, squadId, runId, targetScore, winByTwo, timer, players };
}

export function fetchGame(api: ApiClient, gameId: string): Promise<Game> {
  return readBody(api.GET('/games/{id}', { params: { path: { id: gameId } } }));
}

export function sendOperation(api: ApiClient, operation: GameOperation): Promise<unknown> {
  const { game } = operation;
  const params = { path: { id: game.id } };
  switch (operation.type) {
    case 'createGame':
      return api.POST('/games', { body: { id: game.id, ...toSettingsBody(game) } });
    case 'updateGame':
      return api.PUT('/games/{id}', {
        params,
        body: { revision: game.revision, baseRevision: operation.baseRevision, ...toSettingsBody(game) },
      });
    case 'deleteEvent':
      return api.DELETE('/games/{id}/events/{eventId}', {
        params: { path: { id: game.id, eventId: operation.eventId } },
      });
    case 'addEvents': {
      const eventIds = new Set(operation.eventIds);
      return api.POST('/games/{id}/events', {
        params,
        body: { events: game.events.filter(({ id }) => eventIds.has(id)) },
      });
    }
    case 'endGame':
      return api.POST('/games/{id}/final', {
        params,
        body: { endedAt: game.endedAt ?? game.startedAt, elapsedSec: game.elapsedSec },
      });
    case 'deleteGame':
      return api.DELETE('/games/{id}', { params });
  }
}
