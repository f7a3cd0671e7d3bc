import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText } from '../../src/components/base/AppText';
import { Touchable } from '../../src/components/base/Touchable';
import type { Snackbar, SnackbarMessage } from '../../src/services/services';
import { radius, sizes, snackbarColors, spacing } from '../../src/theme';
import { createOverlayStore } from './overlayStore';

const TEXT_DURATION_MS = 3_500;
const ACTION_DURATION_MS = 8_000;

const { setContent, getContent, useContent } = createOverlayStore<SnackbarMessage>();

/** Stands in for react-native-snackbar, which neither Expo Go nor a browser has. */
export const overlaySnackbar: Snackbar = {
  showMessage: (message) => setContent(message, message.action ? ACTION_DURATION_MS : TEXT_DURATION_MS),
  dismissAction() {
    if (getContent()?.action) {
      setContent(null);
    }
  },
};

export function SnackbarOverlay(): React.JSX.Element | null {
  const message = useContent();
  const insets = useSafeAreaInsets();
  if (!message) {
    return null;
  }

  const bottom = insets.bottom + sizes.actionBar + (message.bottomOffset ?? 0) + spacing.xs;
  const runAction = (): void => {
    setContent(null);
    message.action?.onPress();
  };

  return (
    <View role="alert" style={[styles.snackbar, { bottom }]}>
      <AppText variant="label" weight="regular" style={styles.text}>
        {message.text}
      </AppText>
      {message.action && (
        <Touchable onPress={runAction} style={styles.action}>
          <AppText variant="label" weight="semiBold" style={styles.actionLabel}>
            {message.action.label}
          </AppText>
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  snackbar: {
    position: 'absolute',
    left: spacing.md,
    right: spacing.md,
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radius.control,
    backgroundColor: snackbarColors.background,
  },
  text: { flex: 1, paddingVertical: sizes.cardPadding, paddingHorizontal: spacing.lg, color: snackbarColors.text },
  action: { paddingHorizontal: spacing.lg },
  actionLabel: { color: snackbarColors.action },
});
