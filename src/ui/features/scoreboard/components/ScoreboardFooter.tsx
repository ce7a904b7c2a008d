import { memo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useTranslation } from 'react-i18next';
import { Button, Row } from '@ui/shared/components';
import { mdiUndoVariant } from '@ui/shared/generated/icons';
import { HighlightButton } from '@ui/shared/highlights/HighlightButton';
import { useIsNarrowLayout } from '@ui/shared/hooks/useIsNarrowLayout';
import { spacing } from '@ui/shared/theme';
import type { ScoreboardControls } from '../hooks/useScoreboard';

interface ScoreboardFooterProps {
  gameId: string;
  canUndo: boolean;
  controls: ScoreboardControls;
}

export const ScoreboardFooter = memo(function ScoreboardFooter({
  gameId,
  canUndo,
  controls,
}: ScoreboardFooterProps): ReactNode {
  const { t } = useTranslation();
  const isNarrowLayout = useIsNarrowLayout();
  return (
    <Row wrap gap="sm">
      <Button
        label={t('scoreboard.undo')}
        variant="secondary"
        icon={isNarrowLayout ? undefined : mdiUndoVariant}
        isDisabled={!canUndo}
        onPress={controls.undoLastEvent}
        style={styles.button}
      />
      <HighlightButton gameId={gameId} style={styles.button} />
      <Button
        label={t('scoreboard.end.action')}
        onPress={() => controls.openSheet({ name: 'endGame' })}
        style={styles.button}
      />
    </Row>
  );
});

const styles = StyleSheet.create({ button: { flexGrow: 1, paddingHorizontal: spacing.xs } });
