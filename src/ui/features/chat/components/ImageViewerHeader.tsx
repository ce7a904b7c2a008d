import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useDevice } from '@data/session/contexts';
import { Column, IconButton, ScreenHeader } from '@ui/shared/components';
import { mdiExportVariant } from '@ui/shared/generated/icons';
import { useAction } from '@ui/shared/hooks/useAction';
import type { StackParams } from '@ui/shared/navigation/types';
import { applyOpacity, createThemedStyles, sizes, useTheme } from '@ui/shared/theme';
import { formatSentTime } from '../sentTime';

function ShareButton({ uri }: { uri: string }): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles();
  const { sharing } = useDevice();
  const share = useAction(() => sharing.shareFile(uri, 'image/jpeg'));
  return share.isPending ? (
    <ActivityIndicator aria-label={t('common.loading')} color={colors.text} style={styles.spinner} />
  ) : (
    <IconButton icon={mdiExportVariant} label={t('chat.imageViewer.share')} onPress={share.run} />
  );
}

type ImageViewerHeaderProps = StackParams['ImageViewer'] & { canShare: boolean };

export function ImageViewerHeader({ uri, senderName, createdAt, canShare }: ImageViewerHeaderProps): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <Column style={[styles.header, { paddingTop: insets.top, paddingLeft: insets.left, paddingRight: insets.right }]}>
      <ScreenHeader
        title={senderName}
        subtitle={formatSentTime(createdAt)}
        backButton="close"
        actions={canShare && <ShareButton uri={uri} />}
      />
    </Column>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  header: { position: 'absolute', top: 0, left: 0, right: 0, backgroundColor: applyOpacity(colors.scrim, 0.8) },
  spinner: { width: sizes.touchTarget },
}));
