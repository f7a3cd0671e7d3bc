import { Text, type TextProps } from 'react-native';
import {
  fontFamilies,
  type FontWeight,
  type ForegroundColor,
  type TextVariant,
  typography,
  useTheme,
} from '../../theme';
import { layoutStyles } from './Layout';

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ForegroundColor;
  weight?: FontWeight;
  isCentered?: boolean;
  /** Takes the remaining width of a row. */
  isFlexible?: boolean;
}

export function AppText({
  variant = 'body',
  color = 'textPrimary',
  weight,
  isCentered,
  isFlexible,
  style,
  ...textProps
}: AppTextProps): React.JSX.Element {
  const { colors } = useTheme();
  return (
    <Text
      {...textProps}
      style={[
        typography[variant],
        { color: colors[color] },
        isFlexible ? layoutStyles.flexible : layoutStyles.shrinkable,
        weight && { fontFamily: fontFamilies[weight] },
        isCentered && { textAlign: 'center' },
        style,
      ]}
    />
  );
}

export function Caption(props: AppTextProps): React.JSX.Element {
  return <AppText variant="caption" color="textSecondary" {...props} />;
}
