import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Field, Row, type FieldProps } from '@ui/shared/components';
import { spacing } from '@ui/shared/theme';

/** A choice among chips. They wrap, so that the selected one is always in view. */
export function ChipField({ children, ...props }: PropsWithChildren<FieldProps>): ReactNode {
  return (
    <Field {...props}>
      <Row wrap role="radiogroup" aria-label={props.label} style={styles.chips}>
        {children}
      </Row>
    </Field>
  );
}

const styles = StyleSheet.create({ chips: { columnGap: spacing.sm, marginVertical: -spacing.xs } });
