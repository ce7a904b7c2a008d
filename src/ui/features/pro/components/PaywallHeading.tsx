import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Column, Icon } from '@ui/shared/components';
import { mdiCrown } from '@ui/shared/generated/icons';
import { spacing } from '@ui/shared/theme';
import { ProWordmark } from './ProWordmark';

export function PaywallHeading({ hasArtwork, children }: PropsWithChildren<{ hasArtwork: boolean }>): ReactNode {
  return (
    <Column align="center" justify="center" gap="xs" style={styles.heading}>
      {hasArtwork && (
        <>
          <Icon path={mdiCrown} size={56} color="gold" />
          <ProWordmark variant="wordmarkMedium" />
        </>
      )}
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({ heading: { flexGrow: 1, paddingBottom: spacing.xs } });
