import { range } from 'es-toolkit';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { getMatchLevel } from '../../lib/labels';
import { createStylesHook, type ForegroundColor, radius, useTheme } from '../../theme';
import { AppText } from './AppText';
import { Column, Row } from './Layout';

const RING_STROKE_WIDTH = 4;

/** Decorative: the text beside it states the value. `fraction` is from 0 to 1. */
export function ProgressBar({
  fraction,
  color = 'primary',
}: {
  fraction: number;
  color?: ForegroundColor;
}): React.JSX.Element {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <View aria-hidden style={styles.bar}>
      <View style={[styles.bar, { width: `${fraction * 100}%`, backgroundColor: colors[color] }]} />
    </View>
  );
}

interface StepBarProps {
  stepCount: number;
  completedCount: number;
  color?: ForegroundColor;
}

export function StepBar({ stepCount, completedCount, color }: StepBarProps): React.JSX.Element {
  return (
    <Row gap="xs">
      {range(stepCount).map((stepIndex) => (
        <Column key={stepIndex} isFlexible>
          <ProgressBar fraction={stepIndex < completedCount ? 1 : 0} color={color} />
        </Column>
      ))}
    </Row>
  );
}

interface ScoreRingProps {
  /** From 0 to 100. */
  score: number;
  size?: number;
  unit?: string;
  label?: string;
}

export function ScoreRing({ score, size = 44, unit = '', label = 'Match score' }: ScoreRingProps): React.JSX.Element {
  const styles = useStyles();
  const { colors } = useTheme();
  const { color } = getMatchLevel(score);
  const center = size / 2;
  const circle = {
    cx: center,
    cy: center,
    r: center - RING_STROKE_WIDTH / 2,
    strokeWidth: RING_STROKE_WIDTH,
    fill: 'none',
  };
  const circumference = 2 * Math.PI * circle.r;

  return (
    <View
      accessible
      role="img"
      aria-label={`${label} ${score}${unit}`}
      style={[styles.ring, { width: size, height: size }]}
    >
      <Svg width={size} height={size} style={StyleSheet.absoluteFill}>
        <Circle {...circle} stroke={colors.divider} />
        {score > 0 && (
          <Circle
            {...circle}
            stroke={colors[color]}
            strokeLinecap="round"
            strokeDasharray={[(circumference * score) / 100, circumference]}
            transform={`rotate(-90 ${center} ${center})`}
          />
        )}
      </Svg>
      <AppText variant="title" color={color} allowFontScaling={false} style={{ fontSize: size * (unit ? 0.26 : 0.32) }}>
        {score}
        {unit}
      </AppText>
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  bar: { height: 6, borderRadius: radius.full, backgroundColor: colors.divider },
  ring: { alignItems: 'center', justifyContent: 'center' },
}));
