import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { CardList, IconTile, ListRow } from '@ui/shared/components';
import { mdiCalendarCheck, mdiMessageText, mdiTrophy } from '@ui/shared/generated/icons';

const FEATURES = [
  { name: 'chat', icon: mdiMessageText, color: 'teamA' },
  { name: 'runs', icon: mdiCalendarCheck, color: 'primary' },
  { name: 'seasons', icon: mdiTrophy, color: 'warning' },
] as const;

/** What a member gets, for a user who is about to join. */
export function SquadFeatureList(): ReactNode {
  const { t } = useTranslation();
  return (
    <CardList>
      {FEATURES.map(({ name, icon, color }) => (
        <ListRow
          key={name}
          title={t(`squads.join.features.${name}.title`)}
          subtitle={t(`squads.join.features.${name}.subtitle`)}
          leading={<IconTile icon={icon} color={color} />}
        />
      ))}
    </CardList>
  );
}
