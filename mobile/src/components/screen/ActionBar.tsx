import type { PropsWithChildren } from 'react';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createStylesHook, spacing } from '../../theme';
import { Row } from '../base/Layout';

/** Holds a screen's main buttons at its bottom edge, and above the keyboard while that is open. */
export function ActionBar({ children }: PropsWithChildren): React.JSX.Element {
  const insets = useSafeAreaInsets();
  return (
    <KeyboardStickyView offset={{ opened: insets.bottom }}>
      <ButtonBar>{children}</ButtonBar>
    </KeyboardStickyView>
  );
}

/** The bar alone, for a container that avoids the keyboard itself. */
export function ButtonBar({ children }: PropsWithChildren): React.JSX.Element {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <Row wraps style={[styles.bar, { paddingBottom: insets.bottom + spacing.md }]}>
      {children}
    </Row>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  bar: {
    paddingTop: spacing.md,
    paddingHorizontal: spacing.lg,
    borderTopWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.background,
  },
}));
