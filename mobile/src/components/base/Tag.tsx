import { View } from 'react-native';
import { createStylesHook, radius, spacing, type Tone, useTheme } from '../../theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

interface TagProps {
  label: string;
  /** Without a tone, the tag is an outline. */
  tone?: Tone;
  icon?: IconName;
  isPill?: boolean;
  /** As high as a line of text. */
  isCompact?: boolean;
}

export function Tag({ label, tone, icon, isPill, isCompact }: TagProps): React.JSX.Element {
  const styles = useStyles();
  const { fills } = useTheme();
  const color = tone ?? 'textSecondary';
  return (
    <View
      style={[
        styles.tag,
        tone && { backgroundColor: fills[tone], borderColor: fills[tone] },
        isPill && styles.pill,
        isCompact && styles.compact,
      ]}
    >
      {icon && <Icon name={icon} size={12} color={color} />}
      <AppText variant="tag" color={color} numberOfLines={1}>
        {label}
      </AppText>
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  tag: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: 7,
    paddingVertical: 3,
    borderRadius: radius.tag,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.background,
  },
  compact: { paddingHorizontal: 5, paddingVertical: 1 },
  pill: { paddingHorizontal: 9, borderRadius: radius.full },
}));
