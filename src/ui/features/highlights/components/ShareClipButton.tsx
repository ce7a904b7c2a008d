import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { useTranslation } from 'react-i18next';
import { VIDEO_MIME_TYPE } from '@data/highlights/clipFiles';
import { useDevice } from '@data/session/contexts';
import { IconButton } from '@ui/shared/components';
import { mdiExportVariant } from '@ui/shared/generated/icons';
import { useAction } from '@ui/shared/hooks/useAction';
import { sizes, useTheme } from '@ui/shared/theme';

export function ShareClipButton({ videoUri }: { videoUri: string }): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { sharing } = useDevice();
  const share = useAction(() => sharing.shareFile(videoUri, VIDEO_MIME_TYPE));

  return share.isPending ? (
    <ActivityIndicator aria-label={t('common.loading')} color={colors.text} style={styles.spinner} />
  ) : (
    <IconButton icon={mdiExportVariant} label={t('highlights.player.share')} onPress={share.run} />
  );
}

const styles = StyleSheet.create({ spinner: { width: sizes.touchTarget } });
