import type { PropsWithChildren } from 'react';
import { type AccessibilityProps, type StyleProp, View, type ViewStyle } from 'react-native';
import { createStylesHook, radius, sizes, type Spacing, spacing } from '../../theme';
import { Touchable } from './Touchable';

interface CardProps extends PropsWithChildren, AccessibilityProps {
  gap?: Spacing;
  onPress?: () => void;
  onLongPress?: () => void;
  isSelected?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Card({
  gap = 'sm',
  onPress,
  onLongPress,
  isSelected,
  style,
  ...viewProps
}: CardProps): React.JSX.Element {
  const styles = useStyles();
  const cardStyle = [styles.card, { gap: spacing[gap] }, isSelected && styles.selected, style];

  if (onPress) {
    return <Touchable {...viewProps} onPress={onPress} onLongPress={onLongPress} style={cardStyle} />;
  }
  return <View {...viewProps} style={cardStyle} />;
}

const useStyles = createStylesHook(({ colors, fills }) => ({
  card: {
    padding: sizes.cardPadding,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.card,
  },
  selected: { borderColor: colors.primary, backgroundColor: fills.info },
}));
