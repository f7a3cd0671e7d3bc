import type { UseQueryResult } from '@tanstack/react-query';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { Column } from '../../components/base/Layout';
import { Logo } from '../../components/base/Logo';
import { HeaderBar } from '../../components/screen/Header';
import { Screen } from '../../components/screen/Screen';
import { QueryFallback } from '../../components/states/QueryFallback';
import { useTheme } from '../../theme';
import { SignOutButton } from '../account/SignOutButton';

/** Shown until `query`, which decides the first screen, has data. */
export function StartupScreen({ query }: { query: UseQueryResult }): React.JSX.Element {
  const { colors } = useTheme();
  const loadingIndicator = (
    <Column gap="xl" align="center" isFlexible style={styles.centered}>
      <Logo size={84} />
      <ActivityIndicator aria-label="Loading" color={colors.primary} />
    </Column>
  );

  return (
    <Screen header={<HeaderBar>{query.isError && <SignOutButton />}</HeaderBar>}>
      <QueryFallback query={query} skeleton={loadingIndicator} />
    </Screen>
  );
}

const styles = StyleSheet.create({ centered: { justifyContent: 'center' } });
