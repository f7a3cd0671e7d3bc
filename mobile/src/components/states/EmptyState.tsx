import type { PropsWithChildren } from 'react';
import { StyleSheet } from 'react-native';
import { spacing, type Tone } from '../../theme';
import { AppText } from '../base/AppText';
import { type IconName, IconTile } from '../base/Icon';
import { Column } from '../base/Layout';

interface EmptyStateProps extends PropsWithChildren {
  icon: IconName;
  tone?: Tone;
  title: string;
  message: string;
}

/** `children` is the action that resolves the state. */
export function EmptyState({ icon, tone, title, message, children }: EmptyStateProps): React.JSX.Element {
  return (
    <Column gap="lg" align="center" style={styles.container}>
      <IconTile name={icon} tone={tone} size={84} />
      <Column gap="sm">
        <AppText variant="title" role="heading" isCentered style={styles.title}>
          {title}
        </AppText>
        <AppText color="textSecondary" isCentered>
          {message}
        </AppText>
      </Column>
      {children && <Column style={styles.action}>{children}</Column>}
    </Column>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, justifyContent: 'center', paddingHorizontal: spacing.lg, paddingVertical: spacing.xxl },
  title: { fontSize: 18, lineHeight: 24 },
  action: { minWidth: 160, maxWidth: '100%', marginTop: spacing.xs },
});
