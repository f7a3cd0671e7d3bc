import { useNavigation } from '@react-navigation/native';
import type { PropsWithChildren } from 'react';
import { StyleSheet } from 'react-native';
import { spacing } from '../../theme';
import { AppText } from '../base/AppText';
import { Icon, type IconName } from '../base/Icon';
import { IconButton } from '../base/IconButton';
import { Row } from '../base/Layout';

/** The bar at the top of a screen. Its padding aligns the glyph of an icon button with the content below. */
export function HeaderBar({ children }: PropsWithChildren): React.JSX.Element {
  return (
    <Row gap="none" style={styles.bar}>
      {children}
    </Row>
  );
}

/** The header of a tab. `children` are its actions. */
export function TabHeader({
  icon,
  title,
  children,
}: PropsWithChildren<{ icon: IconName; title: string }>): React.JSX.Element {
  return (
    <HeaderBar>
      <Row isFlexible style={styles.tabTitle}>
        <Icon name={icon} size={23} color="primary" />
        <HeaderTitle title={title} />
      </Row>
      {children}
    </HeaderBar>
  );
}

/** The header of a screen that was opened from another. `children` are its actions. */
export function BackHeader({ title, children }: PropsWithChildren<{ title?: string }>): React.JSX.Element {
  return (
    <HeaderBar>
      <BackButton />
      {title ? <HeaderTitle title={title} /> : <Row isFlexible />}
      {children}
    </HeaderBar>
  );
}

export function BackButton(): React.JSX.Element {
  return <IconButton icon="arrow-back" label="Back" onPress={useNavigation().goBack} />;
}

export function HeaderTitle({ title }: { title: string }): React.JSX.Element {
  return (
    <AppText variant="header" role="heading" numberOfLines={2} isFlexible>
      {title}
    </AppText>
  );
}

const styles = StyleSheet.create({
  bar: { minHeight: 58, paddingHorizontal: spacing.xs },
  tabTitle: { gap: 10, paddingLeft: spacing.md },
});
