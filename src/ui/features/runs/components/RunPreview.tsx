import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { HeroCard, Text } from '@ui/shared/components';
import type { RunFormControl } from '../runForm';
import { formatDateTime, formatSportAndSquad } from '../runText';

/** The form's current values, as the squad will see them. */
export function RunPreview({ control, squadName }: { control: RunFormControl; squadName: string }): ReactNode {
  const { t } = useTranslation();
  const [sport, startsAt, locationText] = useWatch({ control, name: ['sport', 'startsAt', 'locationText'] });
  return (
    <HeroCard accessible sport={sport}>
      <Text variant="label" color="onArtwork" numberOfLines={2}>
        {formatSportAndSquad({ sport, squadName })}
      </Text>
      <Text variant="cardTitle" color="onArtwork">
        {formatDateTime(startsAt)}
      </Text>
      <Text color="onArtwork" numberOfLines={1}>
        {locationText.trim() || t('runs.editor.location.preview')}
      </Text>
    </HeroCard>
  );
}
