import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useTranslation } from 'react-i18next';
import { Button, Row } from '../components';
import type { Action } from '../hooks/useAction';

interface AcceptDeclineButtonsProps {
  accept: Action;
  decline: Action;
  /** For screen readers, where a screen lists several requests. */
  accessibilityLabels?: { accept: string; decline: string };
}

/** While one answer is pending, the other is disabled. */
export function AcceptDeclineButtons({ accept, decline, accessibilityLabels }: AcceptDeclineButtonsProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Row gap="sm">
      <Button
        label={t('friends.decline')}
        accessibilityLabel={accessibilityLabels?.decline}
        variant="secondary"
        isCompact
        onPress={decline.run}
        isPending={decline.isPending}
        isDisabled={accept.isPending}
        style={styles.button}
      />
      <Button
        label={t('friends.accept')}
        accessibilityLabel={accessibilityLabels?.accept}
        isCompact
        onPress={accept.run}
        isPending={accept.isPending}
        isDisabled={decline.isPending}
        style={styles.button}
      />
    </Row>
  );
}

const styles = StyleSheet.create({ button: { flex: 1 } });
