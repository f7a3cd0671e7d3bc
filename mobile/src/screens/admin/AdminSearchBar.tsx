import type { ComponentProps } from 'react';
import { StyleSheet, View } from 'react-native';
import { SearchBar } from '../../components/forms/SearchBar';
import { spacing } from '../../theme';

export function AdminSearchBar(searchBarProps: ComponentProps<typeof SearchBar>): React.JSX.Element {
  return (
    <View style={styles.searchBar}>
      <SearchBar {...searchBarProps} />
    </View>
  );
}

const styles = StyleSheet.create({ searchBar: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md } });
