import { Picker } from '@react-native-picker/picker';
import { type PropsWithChildren, useState } from 'react';
import { Keyboard, Modal, Platform, Pressable, StyleSheet, View } from 'react-native';
import type { Option } from '../../lib/options';
import { createStylesHook, spacing } from '../../theme';
import { AppText } from '../base/AppText';
import { Button } from '../base/Button';
import { ButtonBar } from '../screen/ActionBar';
import { InputButton } from './InputButton';

interface SelectProps<Value> {
  /** Read by screen readers, and the title of the open picker. */
  label: string;
  /** The option whose value is null is drawn as the placeholder. */
  options: Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

/** A field that opens the platform's own picker: a wheel on iOS, and a dialog on Android. */
export function Select<Value>({ label, options, value, onChange }: SelectProps<Value>): React.JSX.Element {
  const styles = useStyles();
  const [isWheelOpen, setIsWheelOpen] = useState(false);
  const isWheel = Platform.OS === 'ios';
  const selectedLabel = options.find((option) => option.value === value)?.label ?? String(value);
  const buttonContent = { text: value === null ? undefined : selectedLabel, placeholder: selectedLabel };

  const selectOption = (optionIndex: number): void => {
    const option = options[optionIndex];
    if (option) {
      onChange(option.value);
    }
  };
  const openWheel = (): void => {
    Keyboard.dismiss();
    setIsWheelOpen(true);
  };

  const picker = (
    <Picker
      accessibilityLabel={label}
      prompt={label}
      selectedValue={selectedLabel}
      onValueChange={(_label, optionIndex) => selectOption(optionIndex)}
      itemStyle={styles.wheelItem}
      style={!isWheel && styles.overlay}
    >
      {options.map((option) => (
        <Picker.Item key={option.label} label={option.label} value={option.label} />
      ))}
    </Picker>
  );

  if (!isWheel) {
    // The native control cannot take the app's font and border, so it lies invisibly over a button that has them.
    return (
      <View>
        <InputButton {...buttonContent} aria-hidden disabled onPress={openWheel} />
        {picker}
      </View>
    );
  }
  return (
    <View>
      <InputButton {...buttonContent} aria-label={`${label}: ${selectedLabel}`} onPress={openWheel} />
      {isWheelOpen && (
        <WheelModal title={label} onClose={() => setIsWheelOpen(false)}>
          {picker}
        </WheelModal>
      )}
    </View>
  );
}

function WheelModal({
  title,
  onClose,
  children,
}: PropsWithChildren<{ title: string; onClose: () => void }>): React.JSX.Element {
  const styles = useStyles();
  return (
    <Modal transparent animationType="fade" onRequestClose={onClose}>
      <Pressable accessible={false} onPress={onClose} style={styles.backdrop} />
      <View style={styles.wheelPanel}>
        <AppText variant="title" role="heading" isCentered>
          {title}
        </AppText>
        {children}
        <ButtonBar>
          <Button label="Done" isFlexible onPress={onClose} />
        </ButtonBar>
      </View>
    </Modal>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  overlay: { ...StyleSheet.absoluteFill, width: '100%', height: '100%', opacity: 0 },
  backdrop: { flex: 1, backgroundColor: colors.backdrop },
  wheelPanel: { paddingTop: spacing.lg, backgroundColor: colors.background },
  wheelItem: { color: colors.textPrimary },
}));
