import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useTranslation } from 'react-i18next';
import { resolveRun } from '@data/runs/mutations';
import { useSession } from '@data/session/contexts';
import type { RunSummary } from '@domain/generated/api';
import { Button, Row } from '@ui/shared/components';
import { useAction } from '@ui/shared/hooks/useAction';
import { spacing } from '@ui/shared/theme';
import { showSuccessToast } from '@ui/shared/toast/toastStore';
import { LinkGameSheet } from './LinkGameSheet';

function ResolutionButton({ runId, status }: { runId: string; status: 'played' | 'didnt_happen' }): ReactNode {
  const { t } = useTranslation();
  const session = useSession();
  const resolution = useAction(async () => {
    await resolveRun(session, runId, { status });
    showSuccessToast(t(`runs.overdue.saved.${status}`));
  });
  return (
    <Button
      label={t(`runs.overdue.${status}`)}
      variant="secondary"
      isCompact
      isPending={resolution.isPending}
      onPress={resolution.run}
      style={styles.button}
    />
  );
}

/** The three ways to resolve an overdue run. */
export function OverdueActions({ run }: { run: RunSummary }): ReactNode {
  const { t } = useTranslation();
  const [isLinkingGame, setIsLinkingGame] = useState(false);
  return (
    <Row wrap gap="sm">
      <Button
        label={t('runs.overdue.linkGame')}
        variant="secondary"
        isCompact
        onPress={() => setIsLinkingGame(true)}
        style={styles.button}
      />
      <ResolutionButton runId={run.id} status="played" />
      <ResolutionButton runId={run.id} status="didnt_happen" />
      {isLinkingGame && <LinkGameSheet run={run} onClose={() => setIsLinkingGame(false)} />}
    </Row>
  );
}

const styles = StyleSheet.create({ button: { flexGrow: 1, paddingHorizontal: spacing.sm - spacing.xxs } });
