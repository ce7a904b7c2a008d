import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useTranslation } from 'react-i18next';
import { mdiMinus, mdiPlus } from '../generated/icons';
import { IconButton } from './IconButton';
import { Row } from './Stack';
import { Text } from './Text';

interface StepperProps {
  label: string;
  value: number;
  min: number;
  max: number;
  onChange: (value: number) => void;
}

export function Stepper({ label, value, min, max, onChange }: StepperProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Row>
      <IconButton
        icon={mdiMinus}
        label={t('common.decrease', { label })}
        isFilled
        isDisabled={value <= min}
        onPress={() => onChange(value - 1)}
      />
      <Text variant="stat" align="center" aria-live="polite" style={styles.value}>
        {value}
      </Text>
      <IconButton
        icon={mdiPlus}
        label={t('common.increase', { label })}
        isFilled
        isDisabled={value >= max}
        onPress={() => onChange(value + 1)}
      />
    </Row>
  );
}

const styles = StyleSheet.create({ value: { minWidth: 44 } });
