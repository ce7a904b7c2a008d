import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Column, ScreenHeader } from '@ui/shared/components';
import { ShareFileButton } from '@ui/shared/media/ShareFileButton';
import type { StackParams } from '@ui/shared/navigation/types';
import { applyOpacity, createThemedStyles } from '@ui/shared/theme';
import { formatSentTime } from '../sentTime';

type ImageViewerHeaderProps = StackParams['ImageViewer'] & { canShare: boolean };

export function ImageViewerHeader({ uri, senderName, createdAt, canShare }: ImageViewerHeaderProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <Column style={[styles.header, { paddingTop: insets.top, paddingLeft: insets.left, paddingRight: insets.right }]}>
      <ScreenHeader
        title={senderName}
        subtitle={formatSentTime(createdAt)}
        backButton="close"
        actions={canShare && <ShareFileButton uri={uri} mimeType="image/jpeg" label={t('chat.imageViewer.share')} />}
      />
    </Column>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  header: { position: 'absolute', top: 0, left: 0, right: 0, backgroundColor: applyOpacity(colors.scrim, 0.8) },
}));
