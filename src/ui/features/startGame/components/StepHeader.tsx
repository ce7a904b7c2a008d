import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useNavigationState, useRoute } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ScreenHeader, Text } from '@ui/shared/components';
import { spacing } from '@ui/shared/theme';

/** Keeps the counter smaller than the title beside it. */
const MAX_COUNTER_FONT_SCALE = 1.4;

/** The header of one step, numbered by its position among the screens of its navigator. */
export function StepHeader({ title, subtitle }: { title: string; subtitle?: string }): ReactNode {
  const { t } = useTranslation();
  const stepNames = useNavigationState(state => state.routeNames);
  const stepNumber = stepNames.indexOf(useRoute().name) + 1;
  return (
    <ScreenHeader
      title={title}
      subtitle={subtitle}
      backButton={stepNumber === 1 ? 'close' : 'back'}
      actions={
        <Text
          variant="secondary"
          color="textSecondary"
          maxFontSizeMultiplier={MAX_COUNTER_FONT_SCALE}
          style={styles.counter}
        >
          {t('startGame.step', { stepNumber, stepCount: stepNames.length })}
        </Text>
      }
    />
  );
}

const styles = StyleSheet.create({ counter: { paddingRight: spacing.md } });
