import {
  createContext,
  useContext,
  useEffect,
  useEffectEvent,
  useRef,
  useState,
  type PropsWithChildren,
  type ReactNode,
} from 'react';
import { BackHandler, Keyboard, useWindowDimensions, View } from 'react-native';
import {
  BottomSheetBackdrop,
  BottomSheetModal,
  BottomSheetScrollView,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
} from '@gorhom/bottom-sheet';
import { NavigationContext } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createThemedStyles, radius, spacing, ThemeContext, useTheme } from '../theme';
import { registerOpenSheet } from '../toast/toastPlacement';
import { SheetLayer } from './SheetLayers';
import { HasSheetOpenedContext, SheetTitle } from './SheetTitle';

const ANIMATION_CONFIG = { duration: 220 };

export const IsInsideSheetContext = createContext(false);

interface SheetProps {
  /** The accessible name, and the heading unless `isTitleHidden` is set. */
  title: string;
  /** Set it when `children` lay out their own `SheetTitle`. */
  isTitleHidden?: boolean;
  onClose: () => void;
}

function SheetBackdrop(props: BottomSheetBackdropProps): ReactNode {
  const { t } = useTranslation();
  return (
    <BottomSheetBackdrop
      {...props}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      opacity={0.6}
      accessibilityLabel={t('common.dismiss')}
      accessibilityHint=""
    />
  );
}

function SheetBackground({ style }: BottomSheetBackgroundProps): ReactNode {
  return <View style={style} />;
}

/** A bottom sheet that is open for as long as it is mounted: `{isOpen && <Sheet … />}`. */
export function Sheet({ title, isTitleHidden, onClose, children }: PropsWithChildren<SheetProps>): ReactNode {
  const theme = useTheme();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { height } = useWindowDimensions();
  const navigation = useContext(NavigationContext);
  const modalRef = useRef<BottomSheetModal>(null);
  const [hasOpened, setHasOpened] = useState(false);
  const closeSheet = useEffectEvent(onClose);

  useEffect(() => {
    const modal = modalRef.current;
    Keyboard.dismiss();
    modal?.present();
    // Otherwise the modal stays on screen when it unmounts before it has opened, or a drag interrupts its closing.
    return () => modal?.dismiss();
  }, []);

  useEffect(() => registerOpenSheet(), []);

  useEffect(() => navigation?.addListener('blur', () => closeSheet()), [navigation]);

  // The latest subscription gets the press, so subscribing only once gives it to the topmost sheet.
  useEffect(() => {
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      closeSheet();
      return true;
    });
    return () => subscription.remove();
  }, []);

  /** The modal keeps its content on screen after unmount, until the closing animation ends. */
  function isUnmounted(): boolean {
    return modalRef.current === null;
  }

  function handleDismiss(): void {
    if (!isUnmounted()) {
      onClose();
    }
  }

  return (
    <BottomSheetModal
      ref={modalRef}
      onChange={snapIndex => setHasOpened(snapIndex >= 0)}
      onDismiss={handleDismiss}
      stackBehavior="push"
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      animationConfigs={ANIMATION_CONFIG}
      topInset={insets.top}
      maxDynamicContentSize={height - insets.top - spacing.xl}
      keyboardBlurBehavior="restore"
      containerComponent={SheetLayer}
      backdropComponent={SheetBackdrop}
      backgroundComponent={SheetBackground}
      backgroundStyle={styles.background}
      handleComponent={null}
    >
      <BottomSheetScrollView keyboardShouldPersistTaps="handled">
        <View
          role="dialog"
          aria-label={title}
          aria-modal
          // Takes the second tap of a double tap, which would repeat the action that closed the sheet.
          onStartShouldSetResponderCapture={isUnmounted}
          onAccessibilityEscape={onClose}
          style={[
            styles.content,
            { marginLeft: insets.left, marginRight: insets.right, paddingBottom: insets.bottom + spacing.lg },
          ]}
        >
          <View style={styles.handle} />
          {/* The modal draws its content at the root of the app, outside the screen's contexts. */}
          <ThemeContext value={theme}>
            <NavigationContext value={navigation}>
              <HasSheetOpenedContext value={hasOpened}>
                {!isTitleHidden && <SheetTitle>{title}</SheetTitle>}
                <IsInsideSheetContext value>{children}</IsInsideSheetContext>
              </HasSheetOpenedContext>
            </NavigationContext>
          </ThemeContext>
        </View>
      </BottomSheetScrollView>
    </BottomSheetModal>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  background: {
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.surface,
  },
  content: { gap: spacing.md, paddingHorizontal: spacing.gutter },
  handle: {
    alignSelf: 'center',
    width: 40,
    height: 4,
    marginTop: spacing.sm,
    borderRadius: radius.bar,
    backgroundColor: colors.textSecondary,
  },
}));
