import { SPORT_CONFIGS } from '@domain/generated/catalog';
import { profile } from '@ui/shared/i18n/en/profile';

test('every stat of every sport has a name', () => {
  const statTypes = Object.values(SPORT_CONFIGS).flatMap(config => config.statTypes);

  expect(statTypes.filter(({ key }) => !(key in profile.statNames))).toEqual([]);
});
