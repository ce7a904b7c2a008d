import { useEffect, type PropsWithChildren, type ReactNode } from 'react';
import { AccessibilityInfo } from 'react-native';
import { Column } from './Stack';
import { Text } from './Text';

export interface FieldProps {
  label: string;
  hint?: string;
  error?: string;
}

/** A labelled form control. `error` replaces `hint` under it. */
export function Field({ label, hint, error, children }: PropsWithChildren<FieldProps>): ReactNode {
  // iOS has no live regions.
  useEffect(() => {
    if (error) {
      AccessibilityInfo.announceForAccessibility(error);
    }
  }, [error]);

  return (
    <Column gap="sm">
      <Text variant="label" color="textSecondary">
        {label}
      </Text>
      {children}
      {error ? (
        <Text role="alert" variant="secondaryStrong" color="danger">
          {error}
        </Text>
      ) : null}
      {hint && !error ? (
        <Text variant="secondary" color="textSecondary">
          {hint}
        </Text>
      ) : null}
    </Column>
  );
}
