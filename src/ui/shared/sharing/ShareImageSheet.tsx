import { useRef, useState, type PropsWithChildren, type ReactNode } from 'react';
import { useWindowDimensions, View, type ViewStyle } from 'react-native';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useDevice } from '@data/session/contexts';
import { Button, Sheet, Wordmark } from '../components';
import { mdiExportVariant } from '../generated/icons';
import { useAction } from '../hooks/useAction';
import { AllowsFontScalingContext } from '../hooks/useFontScale';
import { createThemedStyles, radius, spacing } from '../theme';

/** The sheet's title, button and spacing, at the largest text size. */
const RESERVED_HEIGHT = 200;

interface ShareImageSheetProps {
  title: string;
  onClose: () => void;
}

/** Scales the preview down until the button fits under it. The shared image keeps its size. */
function usePreviewStyle(imageHeight: number): ViewStyle {
  const { height } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const maxHeight = height - insets.top - insets.bottom - RESERVED_HEIGHT;
  if (imageHeight <= maxHeight) {
    return {};
  }
  return { transform: [{ scale: maxHeight / imageHeight }], marginVertical: (maxHeight - imageHeight) / 2 };
}

/** Previews `children` under the wordmark, and shares that image through the system share sheet. */
export function ShareImageSheet({ title, onClose, children }: PropsWithChildren<ShareImageSheetProps>): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { sharing } = useDevice();
  const imageRef = useRef<View>(null);
  const [imageHeight, setImageHeight] = useState(0);
  const previewStyle = usePreviewStyle(imageHeight);
  const share = useAction(async () => {
    if (imageRef.current) {
      await sharing.shareViewImage(imageRef.current);
    }
    onClose();
  });
  return (
    <Sheet title={title} onClose={onClose}>
      <View
        style={[styles.frame, previewStyle]}
        onLayout={event => setImageHeight(Math.round(event.nativeEvent.layout.height))}
      >
        <View ref={imageRef} collapsable={false} style={styles.image}>
          <AllowsFontScalingContext value={false}>
            <Wordmark />
            {children}
          </AllowsFontScalingContext>
        </View>
      </View>
      <Button label={t('common.shareImage')} icon={mdiExportVariant} onPress={share.run} isPending={share.isPending} />
    </Sheet>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  frame: { borderRadius: radius.card, overflow: 'hidden', pointerEvents: 'none' },
  image: { gap: spacing.md, padding: spacing.md, backgroundColor: colors.background },
}));
