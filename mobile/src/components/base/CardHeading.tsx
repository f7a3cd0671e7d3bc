import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from './AppText';
import { Column, Row } from './Layout';

interface CardHeadingProps extends PropsWithChildren {
  avatar?: ReactNode;
  title: string;
  subtitle: string;
  /** Follows the subtitle. */
  tag?: ReactNode;
}

/** The first row of a card. `children` go at its end. */
export function CardHeading({ avatar, title, subtitle, tag, children }: CardHeadingProps): React.JSX.Element {
  return (
    <Row gap="md">
      {avatar}
      <Column isFlexible>
        <AppText variant="title" numberOfLines={2}>
          {title}
        </AppText>
        <View style={styles.subtitle}>
          <AppText variant="label" weight="regular" color="textSecondary" numberOfLines={2}>
            {subtitle}
          </AppText>
          {tag}
        </View>
      </Column>
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({
  subtitle: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 6 },
});
