import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { sizes, spacing } from '../theme';
import { Row } from './Stack';
import { Text } from './Text';
import { TextButton, type TextButtonProps } from './TextButton';

export function SectionHeader({ title, action }: { title: string; action?: TextButtonProps }): ReactNode {
  return (
    <Row gap="md" style={styles.header}>
      <Text role="heading" variant="sectionTitle" style={styles.title}>
        {title}
      </Text>
      {action && <TextButton {...action} />}
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: sizes.touchTarget, marginBottom: -spacing.sm },
  title: { flex: 1 },
});
