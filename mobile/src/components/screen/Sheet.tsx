import {
  BottomSheetBackdrop,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
  BottomSheetModal,
  BottomSheetScrollView,
} from '@gorhom/bottom-sheet';
import { useIsFocused } from '@react-navigation/native';
import { createContext, type PropsWithChildren, type ReactNode, useEffect, useLayoutEffect, useRef } from 'react';
import { Keyboard, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAndroidBack } from '../../hooks/useAndroidBack';
import { DISCARD_CONFIRMATION, useConfirmedAction } from '../../hooks/useConfirmedAction';
import { createStylesHook, radius, spacing } from '../../theme';
import { AppText } from '../base/AppText';
import { IconButton } from '../base/IconButton';
import { Column, Row } from '../base/Layout';
import { ButtonBar } from './ActionBar';
import { useSheetRegistration } from './SheetProvider';

const TALL_SNAP_POINTS = ['88%'];

/** Text inputs inside a sheet must be the sheet library's own, which move it above the keyboard. */
export const IsInSheetContext = createContext(false);

interface SheetProps extends PropsWithChildren {
  title: string;
  onClose: () => void;
  accessory?: ReactNode;
  footer?: ReactNode;
  /** A tall sheet keeps its footer in view; any other is as high as its content. */
  isTall?: boolean;
  /** Asks before closing. */
  hasUnsavedText?: boolean;
}

/** A bottom sheet that is open for as long as it is mounted. */
export function Sheet(props: SheetProps): React.JSX.Element | null {
  // Sheets are drawn above the navigator, so one would cover the screen that a push or a link opens.
  return useIsFocused() ? <PresentedSheet {...props} /> : null;
}

function PresentedSheet({
  title,
  onClose,
  accessory,
  footer,
  isTall = false,
  hasUnsavedText = false,
  children,
}: SheetProps): React.JSX.Element {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const confirmAction = useConfirmedAction();
  const sheetRef = useRef<BottomSheetModal>(null);
  const isMountedRef = useRef(false);

  const requestClose = (): void => (hasUnsavedText ? confirmAction(DISCARD_CONFIRMATION, onClose) : onClose());
  useAndroidBack(requestClose);
  useSheetRegistration();
  useEffect(() => {
    const sheet = sheetRef.current;
    isMountedRef.current = true;
    Keyboard.dismiss();
    sheet?.present();
    return () => {
      isMountedRef.current = false;
      // Unmounting alone leaves a sheet in its portal if it has not begun to open.
      sheet?.dismiss();
    };
  }, []);

  // The library also reports the dismissal that follows unmounting, when `onClose` could close the next sheet.
  const handleDismiss = (): void => {
    if (isMountedRef.current) {
      onClose();
    }
  };

  const bottomEdge = footer ? <ButtonBar>{footer}</ButtonBar> : <View style={{ height: insets.bottom }} />;
  return (
    <BottomSheetModal
      ref={sheetRef}
      // An accessible container would hide its children from VoiceOver.
      accessible={false}
      accessibilityRole="none"
      accessibilityLabel={null}
      topInset={insets.top}
      snapPoints={isTall ? TALL_SNAP_POINTS : undefined}
      enableDynamicSizing={!isTall}
      enablePanDownToClose={!hasUnsavedText}
      keyboardBlurBehavior="restore"
      backdropComponent={hasUnsavedText ? InertBackdrop : Backdrop}
      backgroundComponent={Background}
      handleComponent={Handle}
      onDismiss={handleDismiss}
    >
      <IsInSheetContext value>
        {/* A layout effect unregisters the scroll view while its ref is still attached. */}
        <BottomSheetScrollView focusHook={useLayoutEffect} keyboardShouldPersistTaps="handled">
          <Row style={styles.header}>
            <AppText variant="header" role="heading" numberOfLines={2} isFlexible>
              {title}
            </AppText>
            {accessory}
            <IconButton icon="close" label="Close" color="textSecondary" onPress={requestClose} />
          </Row>
          <Column gap="lg" style={styles.content}>
            {children}
          </Column>
          {!isTall && bottomEdge}
        </BottomSheetScrollView>
        {isTall && bottomEdge}
      </IsInSheetContext>
    </BottomSheetModal>
  );
}

function Backdrop(props: BottomSheetBackdropProps & { pressBehavior?: number }): React.JSX.Element {
  return <BottomSheetBackdrop {...props} appearsOnIndex={0} disappearsOnIndex={-1} accessibilityLabel="Dismiss" />;
}

/** A tap snaps the sheet to the position that it already has. With "none", taps would reach the screen behind. */
function InertBackdrop(props: BottomSheetBackdropProps): React.JSX.Element {
  return <Backdrop {...props} pressBehavior={0} />;
}

function Background({ style }: BottomSheetBackgroundProps): React.JSX.Element {
  return <View style={[style, useStyles().background]} />;
}

function Handle(): React.JSX.Element {
  return <View style={useStyles().handle} />;
}

const useStyles = createStylesHook(({ colors }) => ({
  background: {
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    borderTopWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.background,
  },
  handle: {
    alignSelf: 'center',
    width: 36,
    height: 4,
    marginVertical: spacing.sm,
    borderRadius: radius.full,
    backgroundColor: colors.inputBorder,
  },
  header: { paddingLeft: spacing.lg, paddingRight: spacing.xs, paddingBottom: spacing.sm },
  content: { paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
}));
