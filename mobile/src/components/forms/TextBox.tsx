import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import { type ReactNode, useContext, useState } from 'react';
import { TextInput, type TextInputProps, View } from 'react-native';
import { createStylesHook, fontFamilies, radius, sizes, spacing, useTheme } from '../../theme';
import { Icon, type IconName } from '../base/Icon';
import { IsInSheetContext } from '../screen/Sheet';

export interface TextBoxProps extends TextInputProps {
  ref?: (input: Pick<TextInput, 'focus'> | null | undefined) => void;
  icon?: IconName;
  accessory?: ReactNode;
  isInvalid?: boolean;
  /** The look of a search bar. */
  isFilled?: boolean;
}

export function TextBox({
  icon,
  accessory,
  isInvalid,
  isFilled,
  style,
  ...inputProps
}: TextBoxProps): React.JSX.Element {
  const styles = useInputStyles();
  const { colors } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const Input = useContext(IsInSheetContext) ? BottomSheetTextInput : TextInput;

  return (
    <View
      style={[
        styles.box,
        isFilled && styles.filled,
        isFocused && !isFilled && styles.focused,
        isInvalid && styles.invalid,
      ]}
    >
      {icon && <Icon name={icon} />}
      <Input
        placeholderTextColor={colors.textSecondary}
        cursorColor={colors.primary}
        returnKeyType={inputProps.multiline ? 'default' : 'done'}
        {...inputProps}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={[styles.input, inputProps.multiline && styles.multiline, style]}
      />
      {accessory}
    </View>
  );
}

export const useInputStyles = createStylesHook(({ colors }) => ({
  box: {
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: sizes.cardPadding,
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: colors.inputBorder,
    backgroundColor: colors.background,
  },
  filled: { borderColor: colors.divider, backgroundColor: colors.card },
  // An outline thickens the border without moving the content.
  focused: { borderColor: colors.primary, outlineColor: colors.primary, outlineStyle: 'solid', outlineWidth: 1 },
  invalid: { borderColor: colors.error, outlineColor: colors.error },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.control - 2,
    padding: 0,
    fontFamily: fontFamilies.regular,
    fontSize: 16,
    color: colors.textPrimary,
  },
  multiline: { minHeight: 112, maxHeight: 260, paddingVertical: spacing.md, lineHeight: 22, textAlignVertical: 'top' },
}));
