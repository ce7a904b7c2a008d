import type { ReactNode } from 'react';
import type { ColorName } from '../theme';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface TextButtonProps {
  label: string;
  onPress: () => void;
  color?: ColorName;
  isDisabled?: boolean;
}

export function TextButton({ label, onPress, color = 'primary', isDisabled }: TextButtonProps): ReactNode {
  return (
    <Touchable role="button" label={label} onPress={onPress} disabled={isDisabled}>
      <Text variant="secondaryStrong" color={isDisabled ? 'textSecondary' : color} align="center">
        {label}
      </Text>
    </Touchable>
  );
}
