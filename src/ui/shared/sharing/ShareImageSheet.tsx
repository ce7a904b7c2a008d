import { useRef, type PropsWithChildren, type ReactNode } from 'react';
import { View } from 'react-native';
import { useTranslation } from 'react-i18next';
import { useDevice } from '@data/session/contexts';
import { Button, Sheet, Wordmark } from '../components';
import { mdiExportVariant } from '../generated/icons';
import { useAction } from '../hooks/useAction';
import { createThemedStyles, radius, spacing } from '../theme';

interface ShareImageSheetProps {
  title: string;
  onClose: () => void;
}

/** Previews `children` under the wordmark, and shares that picture through the system share sheet. */
export function ShareImageSheet({ title, onClose, children }: PropsWithChildren<ShareImageSheetProps>): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { sharing } = useDevice();
  const pictureRef = useRef<View>(null);
  const share = useAction(async () => {
    if (pictureRef.current) {
      await sharing.shareViewImage(pictureRef.current);
    }
    onClose();
  });
  return (
    <Sheet title={title} onClose={onClose}>
      <View style={styles.frame}>
        <View ref={pictureRef} collapsable={false} style={styles.picture}>
          <Wordmark />
          {children}
        </View>
      </View>
      <Button label={t('common.shareImage')} icon={mdiExportVariant} onPress={share.run} isPending={share.isPending} />
    </Sheet>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  frame: { borderRadius: radius.card, overflow: 'hidden', pointerEvents: 'none' },
  picture: { gap: spacing.md, padding: spacing.md, backgroundColor: colors.background },
}));
