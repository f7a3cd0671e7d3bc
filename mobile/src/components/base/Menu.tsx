import { Children, Fragment, type PropsWithChildren } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { spacing, type Tone, useTheme } from '../../theme';
import { AppText, Caption } from './AppText';
import { Card } from './Card';
import { Icon, type IconName, IconTile } from './Icon';
import { Column, Divider, Row } from './Layout';
import { OnlineTouchable, type OnlineTouchableProps } from './OnlineTouchable';

/** A card of rows with a divider between each pair. */
export function Menu({ children }: PropsWithChildren): React.JSX.Element {
  return (
    <Card gap="none" style={styles.menu}>
      {Children.toArray(children).map((row, rowIndex) => (
        <Fragment key={rowIndex}>
          {rowIndex > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}

interface MenuRowProps extends PropsWithChildren {
  icon: IconName;
  tone?: Tone;
  title: string;
  subtitle?: string;
}

/** `children` is the control at the end of the row. */
export function MenuRow({ icon, tone, title, subtitle, children }: MenuRowProps): React.JSX.Element {
  return (
    <Row gap="md" style={styles.row}>
      <IconTile name={icon} tone={tone} />
      <Column isFlexible>
        <AppText weight="medium" color={tone === 'error' ? 'error' : 'textPrimary'} numberOfLines={2}>
          {title}
        </AppText>
        {subtitle ? <Caption>{subtitle}</Caption> : null}
      </Column>
      {children}
    </Row>
  );
}

type MenuButtonProps = Omit<MenuRowProps, 'children'> &
  Pick<OnlineTouchableProps, 'onPress' | 'offlineMessage'> & { isBusy?: boolean };

export function MenuButton({ onPress, offlineMessage, isBusy, ...rowProps }: MenuButtonProps): React.JSX.Element {
  const { colors } = useTheme();
  return (
    <OnlineTouchable onPress={onPress} offlineMessage={offlineMessage} disabled={isBusy} aria-busy={isBusy}>
      <MenuRow {...rowProps}>
        {isBusy ? <ActivityIndicator aria-hidden color={colors.primary} /> : <Icon name="chevron-forward" size={18} />}
      </MenuRow>
    </OnlineTouchable>
  );
}

const styles = StyleSheet.create({ menu: { paddingVertical: spacing.xs }, row: { paddingVertical: 10 } });
