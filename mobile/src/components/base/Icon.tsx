import Ionicons from '@expo/vector-icons/Ionicons';
import { StyleSheet, View } from 'react-native';
import { type ForegroundColor, type Tone, useTheme } from '../../theme';

export type IconName = keyof typeof Ionicons.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ForegroundColor;
}

/** Decorative: the control or text beside it carries the label. */
export function Icon({ name, size = 20, color = 'textSecondary' }: IconProps): React.JSX.Element {
  return <Ionicons aria-hidden name={name} size={size} color={useTheme().colors[color]} />;
}

export function IconTile({
  name,
  tone = 'info',
  size = 38,
}: Omit<IconProps, 'color'> & { tone?: Tone }): React.JSX.Element {
  const { fills } = useTheme();
  return (
    <View style={[styles.tile, { width: size, height: size, borderRadius: size * 0.28, backgroundColor: fills[tone] }]}>
      <Icon name={name} size={Math.round(size / 2)} color={tone} />
    </View>
  );
}

const styles = StyleSheet.create({ tile: { alignItems: 'center', justifyContent: 'center' } });
