import { Modal, View } from 'react-native';
import { AppText } from '../../src/components/base/AppText';
import { Button } from '../../src/components/base/Button';
import { Column } from '../../src/components/base/Layout';
import type { Confirmation, Dialogs } from '../../src/services/services';
import { createStylesHook, radius, spacing } from '../../src/theme';
import { createOverlayStore } from './overlayStore';

const { setContent, useContent } = createOverlayStore<Confirmation & { resolve: (isConfirmed: boolean) => void }>();

/** Stands in for `Alert.alert`, which does nothing in a browser. */
export const overlayDialogs: Dialogs = {
  requestConfirmation: (confirmation) => new Promise((resolve) => setContent({ ...confirmation, resolve })),
};

export function DialogOverlay(): React.JSX.Element | null {
  const dialog = useContent();
  const styles = useStyles();
  if (!dialog) {
    return null;
  }

  const closeDialog = (isConfirmed: boolean): void => {
    setContent(null);
    dialog.resolve(isConfirmed);
  };

  return (
    <Modal transparent aria-label={dialog.title} onRequestClose={() => closeDialog(false)}>
      <View style={styles.backdrop}>
        <Column gap="lg" style={styles.dialog}>
          <Column gap="sm">
            <AppText variant="header">{dialog.title}</AppText>
            <AppText color="textSecondary">{dialog.message}</AppText>
          </Column>
          <Column gap="sm">
            <Button
              label={dialog.confirmLabel}
              variant={dialog.isDestructive ? 'destructive' : 'primary'}
              onPress={() => closeDialog(true)}
            />
            <Button label={dialog.cancelLabel ?? 'Cancel'} variant="secondary" onPress={() => closeDialog(false)} />
          </Column>
        </Column>
      </View>
    </Modal>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  backdrop: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: spacing.xl,
    backgroundColor: colors.backdrop,
  },
  dialog: {
    width: '100%',
    maxWidth: 360,
    padding: spacing.xl,
    borderRadius: radius.sheet,
    backgroundColor: colors.card,
  },
}));
