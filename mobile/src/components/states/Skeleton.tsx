import { range } from 'es-toolkit';
import type { PropsWithChildren } from 'react';
import { type DimensionValue, View } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';
import { createStylesHook, radius, spacing } from '../../theme';
import { Card } from '../base/Card';
import { Column, Row } from '../base/Layout';

const CARD_COUNT = 5;

const PULSE_ANIMATION = {
  animationName: { from: { opacity: 1 }, to: { opacity: 0.55 } },
  animationDuration: '900ms',
  animationDirection: 'alternate',
  animationIterationCount: 'infinite',
} as const;

/** With `hasDetails`, each card also has the lines of facts and tags that a job or an applicant has. */
export function ListSkeleton({ hasDetails = false }: { hasDetails?: boolean }): React.JSX.Element {
  return (
    <LoadingRegion>
      {range(CARD_COUNT).map((cardIndex) => (
        <Card key={cardIndex} gap="lg">
          <HeadingBlocks imageSize={44} />
          {hasDetails && <DetailBlocks />}
        </Card>
      ))}
    </LoadingRegion>
  );
}

export function DetailSkeleton(): React.JSX.Element {
  return (
    <LoadingRegion>
      <HeadingBlocks imageSize={56} />
      {range(CARD_COUNT - 1).map((cardIndex) => (
        <Card key={cardIndex} gap="lg">
          <DetailBlocks />
        </Card>
      ))}
    </LoadingRegion>
  );
}

function LoadingRegion({ children }: PropsWithChildren): React.JSX.Element {
  const styles = useStyles();
  const isMotionReduced = useReducedMotion();
  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label="Loading"
      style={[styles.region, !isMotionReduced && PULSE_ANIMATION]}
    >
      {children}
    </Animated.View>
  );
}

function HeadingBlocks({ imageSize }: { imageSize: number }): React.JSX.Element {
  return (
    <Row gap="md">
      <Block width={imageSize} height={imageSize} />
      <Column gap="sm" isFlexible>
        <Block width="75%" height={14} />
        <Block width="45%" />
      </Column>
    </Row>
  );
}

function DetailBlocks(): React.JSX.Element {
  return (
    <>
      <Block width="85%" />
      <Row>
        <Block width={54} height={24} />
        <Block width={48} height={24} />
        <Block width={86} height={24} />
      </Row>
      <Block width="40%" />
    </>
  );
}

function Block({ width, height = 12 }: { width: DimensionValue; height?: number }): React.JSX.Element {
  return <View style={[useStyles().block, { width, height }]} />;
}

const useStyles = createStylesHook(({ colors }) => ({
  region: { gap: spacing.md },
  block: { borderRadius: radius.tag, backgroundColor: colors.divider },
}));
