import { AppText } from '../base/AppText';
import { Icon, type IconName } from '../base/Icon';
import { Touchable, type TouchableProps } from '../base/Touchable';
import { useInputStyles } from './TextBox';

interface InputButtonProps extends Omit<TouchableProps, 'children' | 'style'> {
  text?: string;
  placeholder: string;
  icon?: IconName;
  isInvalid?: boolean;
  /** The look of a search bar. Any other input button ends in a chevron. */
  isFilled?: boolean;
}

/** Looks like a text box, and opens a picker or a screen. */
export function InputButton({
  text,
  placeholder,
  icon,
  isInvalid,
  isFilled,
  ...touchableProps
}: InputButtonProps): React.JSX.Element {
  const styles = useInputStyles();
  return (
    <Touchable {...touchableProps} style={[styles.box, isFilled && styles.filled, isInvalid && styles.invalid]}>
      {icon && <Icon name={icon} />}
      <AppText
        variant="title"
        weight="regular"
        color={text ? 'textPrimary' : 'textSecondary'}
        numberOfLines={1}
        isFlexible
      >
        {text || placeholder}
      </AppText>
      {!isFilled && <Icon name="chevron-down" size={18} />}
    </Touchable>
  );
}
