import type { Game, StatEvent, Team } from '../generated/api';
import type { Score } from './score';

/** An event, with the score after it. */
export interface Play extends Score {
  event: StatEvent;
}

export interface GameFlow {
  /** Team A's score minus Team B's, after each scoring event. */
  margins: number[];
  /** The earliest of equal leads. Null when nobody scored. */
  biggestLead: { team: Team; points: number } | null;
  leadChangeCount: number;
}

export function listPlays(events: StatEvent[]): Play[] {
  const totals: Record<Team, number> = { A: 0, B: 0 };
  return events.map(event => {
    totals[event.team] += event.points;
    return { event, scoreA: totals.A, scoreB: totals.B };
  });
}

/** False for a game that was logged from its final score, whose timer never ran. */
export function hasPlayTimes({ status, events }: Game): boolean {
  return status === 'live' || events.some(event => event.atSec > 0);
}

export function calculateGameFlow(events: StatEvent[]): GameFlow {
  const margins = listPlays(events.filter(event => event.points > 0)).map(({ scoreA, scoreB }) => scoreA - scoreB);
  const widestMargin = margins.reduce((widest, margin) => (Math.abs(margin) > Math.abs(widest) ? margin : widest), 0);
  const leadSigns = margins.filter(margin => margin !== 0).map(Math.sign);
  return {
    margins,
    biggestLead: widestMargin === 0 ? null : { team: widestMargin > 0 ? 'A' : 'B', points: Math.abs(widestMargin) },
    leadChangeCount: leadSigns.filter((sign, index) => index > 0 && sign !== leadSigns[index - 1]).length,
  };
}
