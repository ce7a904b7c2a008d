import type { ReactNode } from 'react';
import { Column } from './Stack';
import { Text } from './Text';

export function SectionIntro({ title, message }: { title: string; message: string }): ReactNode {
  return (
    <Column gap="xxs">
      <Text role="heading" variant="sectionTitle">
        {title}
      </Text>
      <Text variant="secondary" color="textSecondary">
        {message}
      </Text>
    </Column>
  );
}
