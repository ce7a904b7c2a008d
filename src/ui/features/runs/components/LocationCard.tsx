import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useTranslation } from 'react-i18next';
import { useDevice } from '@data/session/contexts';
import type { RunSummary } from '@domain/generated/api';
import type { Coordinates } from '@domain/runs/coordinates';
import { Button, Card, Column, Row, Text } from '@ui/shared/components';
import { mdiDirections } from '@ui/shared/generated/icons';
import { useAction } from '@ui/shared/hooks/useAction';
import { useHasLargeText } from '@ui/shared/hooks/useHasLargeText';
import { getSportColor, spacing } from '@ui/shared/theme';
import { formatPin } from '../runText';
import { StaticMap } from './StaticMap';

export function LocationCard({ run, pin }: { run: RunSummary; pin: Coordinates | null }): ReactNode {
  const { t } = useTranslation();
  const { links } = useDevice();
  const hasLargeText = useHasLargeText();
  const openDirections = useAction(() => links.openDirections(pin ? `${pin.lat},${pin.lng}` : run.locationText));
  return (
    <Card style={styles.card}>
      {pin && (
        <StaticMap
          {...pin}
          pinColor={getSportColor(run.sport)}
          label={t('runs.detail.map', { location: run.locationText })}
        />
      )}
      <Row wrap gap="sm" style={styles.details}>
        <Column style={[styles.location, hasLargeText && styles.largeTextLocation]}>
          <Text selectable variant="bodyStrong">
            {run.locationText}
          </Text>
          {pin && (
            <Text variant="secondary" color="textSecondary">
              {formatPin(pin)}
            </Text>
          )}
        </Column>
        <Button
          label={t('runs.detail.directions')}
          icon={mdiDirections}
          variant="secondary"
          isCompact
          onPress={openDirections.run}
        />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0, gap: 0 },
  details: { paddingLeft: spacing.lg, paddingRight: spacing.md, paddingVertical: spacing.sm + spacing.xxs },
  location: { flexGrow: 1, flexBasis: '50%' },
  largeTextLocation: { flexBasis: '100%' },
});
