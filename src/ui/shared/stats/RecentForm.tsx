import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useTranslation } from 'react-i18next';
import type { Outcome } from '@domain/generated/api';
import { OutcomeBadge, Row } from '../components';

/** Takes `outcomes` newest first, as the API returns them, and draws the newest on the right. */
export function RecentForm({ outcomes }: { outcomes: readonly Outcome[] }): ReactNode {
  const { t } = useTranslation();
  if (outcomes.length === 0) {
    return null;
  }
  const chronologicalOutcomes = [...outcomes].reverse();
  const outcomeNames = chronologicalOutcomes.map(outcome => t(`common.outcomes.${outcome}`)).join(', ');
  return (
    <View accessible role="img" aria-label={t('profile.recentForm', { outcomes: outcomeNames })}>
      <Row aria-hidden gap="xs">
        {chronologicalOutcomes.map((outcome, index) => (
          <OutcomeBadge key={index} outcome={outcome} />
        ))}
      </Row>
    </View>
  );
}
