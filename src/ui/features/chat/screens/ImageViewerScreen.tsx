import { useEffect, useState, type ReactNode } from 'react';
import { ActivityIndicator, Image, StyleSheet, View } from 'react-native';
import { useTranslation } from 'react-i18next';
import { StateView } from '@ui/shared/components';
import { mdiImageOffOutline } from '@ui/shared/generated/icons';
import { DarkTheme } from '@ui/shared/media/DarkTheme';
import type { ScreenProps } from '@ui/shared/navigation/types';
import { spacing, THEMES } from '@ui/shared/theme';
import { ImageViewerHeader } from '../components/ImageViewerHeader';
import { ZoomableImage } from '../components/ZoomableImage';
import type { Size } from '../hooks/useZoomGestures';

type ImageLoad = { status: 'loading' | 'failed' } | { status: 'loaded'; size: Size };

export function ImageViewerScreen({ route, navigation }: ScreenProps<'ImageViewer'>): ReactNode {
  const { t } = useTranslation();
  const { uri } = route.params;
  const [load, setLoad] = useState<ImageLoad>({ status: 'loading' });

  useEffect(() => {
    if (load.status === 'loading') {
      Image.getSize(
        uri,
        (width, height) => setLoad({ status: 'loaded', size: { width, height } }),
        () => setLoad({ status: 'failed' }),
      );
    }
  }, [uri, load.status]);

  function closeViewer(): void {
    navigation.goBack();
  }

  return (
    <DarkTheme>
      <View onAccessibilityEscape={closeViewer} style={styles.screen}>
        {load.status === 'loading' && (
          <ActivityIndicator aria-label={t('common.loading')} size="large" color={THEMES.dark.colors.text} />
        )}
        {load.status === 'failed' && (
          <View style={styles.error}>
            <StateView
              icon={mdiImageOffOutline}
              iconColor="textSecondary"
              title={t('chat.imageViewer.errorTitle')}
              message={t('chat.imageViewer.errorMessage')}
              action={{ label: t('common.retry'), onPress: () => setLoad({ status: 'loading' }) }}
            />
          </View>
        )}
        {load.status === 'loaded' && <ZoomableImage uri={uri} sourceSize={load.size} onDismiss={closeViewer} />}
        <ImageViewerHeader {...route.params} canShare={load.status === 'loaded'} />
      </View>
    </DarkTheme>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, justifyContent: 'center', backgroundColor: THEMES.dark.colors.scrim },
  error: { paddingHorizontal: spacing.gutter },
});
