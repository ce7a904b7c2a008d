import type { ReactNode } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { useTranslation } from 'react-i18next';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import { useZoomGestures, type Size } from '../hooks/useZoomGestures';

interface ZoomableImageProps {
  uri: string;
  sourceSize: Size;
  onDismiss: () => void;
}

/** Fills the window. Pinch and double tap zoom the image, and a drag moves it. */
export function ZoomableImage({ uri, sourceSize, onDismiss }: ZoomableImageProps): ReactNode {
  const { t } = useTranslation();
  const viewportSize = useSafeAreaFrame();
  const fitScale = Math.min(viewportSize.width / sourceSize.width, viewportSize.height / sourceSize.height);
  const imageSize = { width: sourceSize.width * fitScale, height: sourceSize.height * fitScale };
  const { gesture, zoomStyle } = useZoomGestures({ viewportSize, imageSize, onDismiss });
  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false} style={[StyleSheet.absoluteFill, styles.viewport]}>
        <Animated.View style={zoomStyle}>
          <Image accessible role="img" aria-label={t('chat.message.photo')} source={{ uri }} style={imageSize} />
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({ viewport: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' } });
