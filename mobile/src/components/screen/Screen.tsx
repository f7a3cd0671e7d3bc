import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useIsOnline } from '../../hooks/useIsOnline';
import { createStylesHook, spacing } from '../../theme';
import { AppText } from '../base/AppText';
import { Icon } from '../base/Icon';
import { Row } from '../base/Layout';

interface ScreenProps extends PropsWithChildren {
  header?: ReactNode;
  /** A second sentence for the offline banner. */
  offlineDetail?: string;
}

export function Screen({ header, offlineDetail, children }: ScreenProps): React.JSX.Element {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isOnline = useIsOnline();

  return (
    <View style={[styles.screen, { paddingTop: insets.top, paddingLeft: insets.left, paddingRight: insets.right }]}>
      {header}
      {!isOnline && (
        <Row aria-live="polite" style={styles.offlineBanner}>
          <Icon name="cloud-offline-outline" color="warning" />
          <AppText variant="label" weight="regular" color="warning" isFlexible>
            {["You're offline.", offlineDetail].join(' ').trim()}
          </AppText>
        </Row>
      )}
      {children}
    </View>
  );
}

const useStyles = createStylesHook(({ colors, fills }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  offlineBanner: {
    marginBottom: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: 10,
    backgroundColor: fills.warning,
  },
}));
