import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { getSportConfig } from '@domain/sports';
import { Column, HeroCard, Icon, Row, Text } from '@ui/shared/components';
import { mdiTrophy } from '@ui/shared/generated/icons';
import type { SeasonControl } from '../hooks/useSeasonForm';
import { formatDateRange } from '../seasonText';

/** The season as the form's current values describe it. */
export function SeasonPreviewCard({ control }: { control: SeasonControl }): ReactNode {
  const { t } = useTranslation();
  const [name, startsOn, endsOn, sport] = useWatch({ control, name: ['name', 'startsOn', 'endsOn', 'sport'] });
  const details = [
    endsOn >= startsOn && formatDateRange(startsOn, endsOn),
    sport ? getSportConfig(sport).label : t('seasons.editor.allSports'),
  ];
  return (
    <HeroCard accessible sport={sport}>
      <Row gap="md">
        <Icon path={mdiTrophy} size={40} color="gold" />
        <Column fill>
          <Text variant="cardTitle" color="onArtwork" numberOfLines={1}>
            {name.trim() || t('seasons.editor.unnamed')}
          </Text>
          <Text variant="secondaryStrong" color="onArtwork">
            {details.filter(Boolean).join(' · ')}
          </Text>
        </Column>
      </Row>
    </HeroCard>
  );
}
