import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useTranslation } from 'react-i18next';
import { Button, Row } from '../components';
import type { Action } from '../hooks/useAction';

/** While one answer is pending, the other is disabled. */
export function AcceptDeclineButtons({ accept, decline }: { accept: Action; decline: Action }): ReactNode {
  const { t } = useTranslation();
  return (
    <Row gap="sm">
      <Button
        label={t('friends.decline')}
        variant="secondary"
        isCompact
        onPress={decline.run}
        isPending={decline.isPending}
        isDisabled={accept.isPending}
        style={styles.button}
      />
      <Button
        label={t('friends.accept')}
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
