import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Column, Icon, Text } from '@ui/shared/components';
import { mdiCrown } from '@ui/shared/generated/icons';
import { ProWordmark } from './ProWordmark';

export function PaywallHeading({ message, hasArtwork }: { message: string; hasArtwork: boolean }): ReactNode {
  return (
    <Column align="center" justify="center" gap="xs" style={styles.heading}>
      {hasArtwork && (
        <>
          <Icon path={mdiCrown} size={56} color="gold" />
          <ProWordmark variant="wordmarkMedium" />
        </>
      )}
      <Text align="center">{message}</Text>
    </Column>
  );
}

const styles = StyleSheet.create({ heading: { flexGrow: 1 } });
