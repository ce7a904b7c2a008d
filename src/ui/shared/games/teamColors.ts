import type { Team } from '@domain/generated/api';
import type { ColorName } from '../theme';

export const TEAM_COLORS: Record<Team, ColorName> = { A: 'teamA', B: 'teamB' };
