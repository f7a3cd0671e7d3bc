import type { PropsWithChildren } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { spacing, typography } from '../../theme';
import { AppText, Caption } from './AppText';
import { Icon, type IconName } from './Icon';
import { layoutStyles, Row } from './Layout';

interface FactProps {
  icon: IconName;
  /** Nothing is drawn without it. */
  text: string | null;
}

/** One line of a detail screen. */
export function Fact({ icon, text }: FactProps): React.JSX.Element | null {
  const { fontScale } = useWindowDimensions();
  return text ? (
    <Row align="flex-start">
      <View style={[styles.icon, { height: typography.label.lineHeight * fontScale }]}>
        <Icon name={icon} size={17} />
      </View>
      <AppText variant="label" weight="regular" isFlexible>
        {text}
      </AppText>
    </Row>
  ) : null;
}

/** One of the short facts in a card's `CompactFacts`. */
export function CompactFact({ icon, text }: FactProps): React.JSX.Element | null {
  return text ? (
    <Row gap="xs" style={layoutStyles.shrinkable}>
      <Icon name={icon} size={14} />
      <Caption numberOfLines={1}>{text}</Caption>
    </Row>
  ) : null;
}

export function CompactFacts({ children }: PropsWithChildren): React.JSX.Element {
  return <View style={styles.compactFacts}>{children}</View>;
}

const styles = StyleSheet.create({
  icon: { justifyContent: 'center' },
  compactFacts: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 10, rowGap: spacing.xs },
});
