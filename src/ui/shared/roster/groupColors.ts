import type { DraftGroup } from '@domain/draft/draft';
import { TEAM_COLORS } from '../games/teamColors';
import type { ColorName } from '../theme';

export const GROUP_COLORS: Record<DraftGroup, ColorName> = { ...TEAM_COLORS, playerQueue: 'primary' };
