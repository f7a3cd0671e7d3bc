import { StyleSheet, View, type ViewProps, type ViewStyle } from 'react-native';
import { type Spacing, spacing, useTheme } from '../../theme';

interface LayoutProps extends ViewProps {
  gap?: Spacing;
  align?: ViewStyle['alignItems'];
  /** Takes the remaining space of its parent. */
  isFlexible?: boolean;
}

export function Column({ gap = 'none', align, isFlexible, style, ...viewProps }: LayoutProps): React.JSX.Element {
  return (
    <View
      {...viewProps}
      style={[{ gap: spacing[gap], alignItems: align }, isFlexible && layoutStyles.flexible, style]}
    />
  );
}

export function Row({ wraps, style, ...layoutProps }: LayoutProps & { wraps?: boolean }): React.JSX.Element {
  return (
    <Column
      gap="sm"
      align="center"
      {...layoutProps}
      style={[layoutStyles.row, wraps && layoutStyles.wrapping, style]}
    />
  );
}

export function Divider(): React.JSX.Element {
  return <View style={{ height: 1, backgroundColor: useTheme().colors.divider }} />;
}

export const layoutStyles = StyleSheet.create({
  flexible: { flex: 1 },
  shrinkable: { flexShrink: 1 },
  row: { flexDirection: 'row' },
  wrapping: { flexWrap: 'wrap', alignContent: 'center' },
  screenInset: { paddingHorizontal: spacing.lg },
});
