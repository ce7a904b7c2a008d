import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { useTranslation } from 'react-i18next';
import { useDevice } from '@data/session/contexts';
import { IconButton } from '../components';
import { mdiExportVariant } from '../generated/icons';
import { useAction } from '../hooks/useAction';
import { sizes, useTheme } from '../theme';

export function ShareFileButton({ uri, mimeType, label }: { uri: string; mimeType: string; label: string }): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { sharing } = useDevice();
  const share = useAction(() => sharing.shareFile(uri, mimeType));

  return share.isPending ? (
    <ActivityIndicator aria-label={t('common.loading')} color={colors.text} style={styles.spinner} />
  ) : (
    <IconButton icon={mdiExportVariant} label={label} onPress={share.run} />
  );
}

const styles = StyleSheet.create({ spinner: { width: sizes.touchTarget } });
