import { t } from 'i18next';
import * as v from 'valibot';
import { LIMITS } from '@domain/generated/catalog';
import { isIntegerInRange } from '../forms/schemas';

/** The text of an integer from `min` to the most points that one team event can have. */
export function createPointsSchema(min: number): v.GenericSchema<string> {
  const max = LIMITS.game.maxTeamEventPoints;
  return v.pipe(
    v.string(),
    v.trim(),
    v.check(
      text => isIntegerInRange(text, min, max),
      () => t('games.invalidPoints', { min, max }),
    ),
  );
}
