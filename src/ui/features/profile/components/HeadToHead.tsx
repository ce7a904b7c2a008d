import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useCareerInsights } from '@data/stats/queries';
import { Row } from '@ui/shared/components';
import { formatPercentage, formatRecord } from '@ui/shared/format/stats';
import { mdiHandshakeOutline, mdiSwordCross } from '@ui/shared/generated/icons';
import { StatTile } from './StatTile';

const TILES = [
  { key: 'asTeammates', icon: mdiHandshakeOutline, iconColor: 'teamA' },
  { key: 'asOpponents', icon: mdiSwordCross, iconColor: 'teamB' },
] as const;

/** The signed-in user's record with and against `userId`. It renders nothing until they have shared a game. */
export function HeadToHead({ userId }: { userId: string }): ReactNode {
  const { t } = useTranslation();
  const headToHead = useCareerInsights(userId, null).data?.headToHead;
  if (!headToHead || TILES.every(({ key }) => headToHead[key].gameCount === 0)) {
    return null;
  }
  return (
    <Row wrap gap="md" align="stretch">
      {TILES.map(({ key, ...iconProps }) => (
        <StatTile
          key={key}
          label={t(`profile.headToHead.${key}`)}
          value={formatRecord(headToHead[key])}
          caption={t('profile.headToHead.summary', {
            count: headToHead[key].gameCount,
            percentage: formatPercentage(headToHead[key].winPercentage),
          })}
          {...iconProps}
        />
      ))}
    </Row>
  );
}
