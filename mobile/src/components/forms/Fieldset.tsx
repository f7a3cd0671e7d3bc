import { type PropsWithChildren, useEffect } from 'react';
import { Keyboard, StyleSheet } from 'react-native';
import { Column } from '../base/Layout';

/** Blocks input while a form is being saved, because the request would not include it. */
export function Fieldset({ isSaving, children }: PropsWithChildren<{ isSaving: boolean }>): React.JSX.Element {
  useEffect(() => {
    if (isSaving) {
      Keyboard.dismiss();
    }
  }, [isSaving]);

  // A flattened view would be created and removed with its style, which moves the inputs to another native parent.
  return (
    <Column collapsable={false} gap="lg" style={isSaving && styles.saving}>
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({ saving: { pointerEvents: 'none', opacity: 0.6 } });
