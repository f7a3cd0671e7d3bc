import Animated, { useReducedMotion } from 'react-native-reanimated';
import { createStylesHook, radius } from '../../theme';
import { OnlineTouchable } from '../base/OnlineTouchable';

const THUMB_SIZE = 22;
const THUMB_TRAVEL = 18;
const TRANSITION_DURATION_MS = 150;

interface ToggleProps {
  /** Read by screen readers. */
  label: string;
  value: boolean;
  onChange: (value: boolean) => void;
  offlineMessage?: string;
}

/** The platform's switch is smaller than the minimum touch target, and cannot say why it is disabled. */
export function Toggle({ label, value, onChange, offlineMessage }: ToggleProps): React.JSX.Element {
  const styles = useStyles();
  const transitionDuration = useReducedMotion() ? 0 : TRANSITION_DURATION_MS;
  return (
    <OnlineTouchable
      role="switch"
      aria-label={label}
      aria-checked={value}
      offlineMessage={offlineMessage}
      onPress={() => onChange(!value)}
    >
      <Animated.View
        style={[
          styles.track,
          value && styles.activeTrack,
          { transitionProperty: 'backgroundColor', transitionDuration },
        ]}
      >
        <Animated.View
          style={[
            styles.thumb,
            {
              transform: [{ translateX: value ? THUMB_TRAVEL : 0 }],
              transitionProperty: 'transform',
              transitionDuration,
            },
          ]}
        />
      </Animated.View>
    </OnlineTouchable>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  track: { width: 46, padding: 3, borderRadius: radius.full, backgroundColor: colors.inputBorder },
  activeTrack: { backgroundColor: colors.primary },
  thumb: { width: THUMB_SIZE, height: THUMB_SIZE, borderRadius: radius.full, backgroundColor: colors.switchThumb },
}));
