import { stringify } from 'csv-stringify/sync';
import { SPORT_CONFIGS, SPORTS } from '../../catalog/sports.ts';
import type { Team } from '../../lib/schemas.ts';
import type { ExportedGame, ExportedPlayer } from './queries.ts';

type CsvRecord = Record<string, string | number | null>;

const GAME_HEADERS = {
  localStartTime: 'Date',
  sport: 'Sport',
  squadName: 'Squad',
  isHost: 'Hosted',
  outcome: 'Result',
  team: 'Team',
  teamScore: 'Team score',
  opponentScore: 'Opponent score',
  elapsedMinutes: 'Minutes',
  teammateNames: 'Teammates',
  opponentNames: 'Opponents',
  points: 'My points',
};

const OUTCOME_LABELS = { win: 'Win', loss: 'Loss', tie: 'Tie' };

/** One header for each statKey of the sports in `games`. Sports that share a statKey share its column. */
function buildStatHeaders(games: ExportedGame[]): Record<string, string> {
  const sports = SPORTS.filter(sport => games.some(game => game.sport === sport));
  const statTypes = sports.flatMap(sport => SPORT_CONFIGS[sport].statTypes);
  return Object.fromEntries(statTypes.map(({ key, label }) => [key, label]));
}

function formatPlayerNames(players: ExportedPlayer[], team: Team): string {
  return players
    .filter(player => player.team === team)
    .map(({ name, isGuest }) => name ?? (isGuest ? 'Guest' : 'Former player'))
    .join(', ');
}

function buildResultCells({ sport, result }: ExportedGame): CsvRecord {
  if (!result) {
    return { outcome: 'Did not play' };
  }
  const statCells = SPORT_CONFIGS[sport].statTypes.map(({ key }) => [key, result.statCounts[key] ?? 0] as const);
  return { outcome: OUTCOME_LABELS[result.outcome], points: result.points, ...Object.fromEntries(statCells) };
}

/** A game that the user did not play is written from the side of team A. */
function toCsvRecord(game: ExportedGame): CsvRecord {
  const team = game.result?.team ?? 'A';
  const opponentTeam = team === 'A' ? 'B' : 'A';
  return {
    localStartTime: game.localStartTime,
    sport: SPORT_CONFIGS[game.sport].label,
    squadName: game.squadName,
    isHost: game.isHost ? 'Yes' : 'No',
    team,
    teamScore: game.scores[team],
    opponentScore: game.scores[opponentTeam],
    elapsedMinutes: Math.round(game.elapsedSec / 60),
    teammateNames: formatPlayerNames(game.otherPlayers, team),
    opponentNames: formatPlayerNames(game.otherPlayers, opponentTeam),
    ...buildResultCells(game),
  };
}

export function formatGamesCsv(games: ExportedGame[]): string {
  return stringify(games.map(toCsvRecord), {
    header: true,
    columns: { ...GAME_HEADERS, ...buildStatHeaders(games) },
    // Without a byte order mark, Excel reads UTF-8 in the system's legacy encoding.
    bom: true,
    escape_formulas: true,
    quoted_string: true,
    record_delimiter: 'windows',
  });
}
