import { type ScrollViewProps, StyleSheet } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { sizes, type Spacing, spacing } from '../../theme';
import { Column } from '../base/Layout';

/** Leaves room above the keyboard for the action bar, and for a field's error or suggestions. */
const KEYBOARD_CLEARANCE = sizes.actionBar + 88;

interface ScrollContentProps extends Pick<ScrollViewProps, 'children' | 'refreshControl'> {
  gap?: Spacing;
}

export function ScrollContent({ gap = 'md', refreshControl, children }: ScrollContentProps): React.JSX.Element {
  const insets = useSafeAreaInsets();
  return (
    <KeyboardAwareScrollView
      bottomOffset={KEYBOARD_CLEARANCE}
      keyboardShouldPersistTaps="handled"
      refreshControl={refreshControl}
      contentContainerStyle={styles.container}
    >
      <Column gap={gap} style={[styles.content, { paddingBottom: insets.bottom + spacing.xl }]}>
        {children}
      </Column>
    </KeyboardAwareScrollView>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1 },
  content: { flexGrow: 1, paddingHorizontal: spacing.lg },
});
