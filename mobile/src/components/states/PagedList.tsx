import { useScrollToTop } from '@react-navigation/native';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { uniqBy } from 'es-toolkit';
import { type ReactElement, type ReactNode, useMemo, useRef } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { isResourceUnavailable } from '../../api/apiError';
import { getItems, type Page, type PagedQuery } from '../../api/pages';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useRefreshControl } from '../../hooks/useRefreshControl';
import { sizes, spacing, useTheme } from '../../theme';
import { Caption } from '../base/AppText';
import { Column, Row } from '../base/Layout';
import { TextButton } from '../base/TextButton';
import { ScrollContent } from '../screen/ScrollContent';
import { QueryFallback } from './QueryFallback';
import { ListSkeleton } from './Skeleton';

/** By default FlashList keeps the visible rows in place, which would hide new rows above the top of the list. */
const NO_POSITION_ANCHORING = { disabled: true };

export interface PagedListProps<Item> {
  query: PagedQuery<Page<Item>>;
  renderItem: (item: Item) => ReactElement;
  emptyState: ReactNode;
  /** Scrolls with the list, in each of its states. */
  header?: ReactNode;
  skeleton?: ReactNode;
}

/** A list in each of its states, with pull to refresh and infinite scrolling. Give it a new `key` to return to the top. */
export function PagedList<Item extends { id: string }>({
  query,
  renderItem,
  emptyState,
  header,
  skeleton = <ListSkeleton />,
}: PagedListProps<Item>): React.JSX.Element {
  const insets = useSafeAreaInsets();
  const isOnline = useIsOnline();
  const listRef = useRef<FlashListRef<Item>>(null);
  useScrollToTop(listRef);
  // Read while rendering, because a query reports changes only to the fields that a render has used.
  const { fetchStatus, hasNextPage, isFetchingNextPage, isFetchNextPageError, isStale, refetch } = query;
  // A list that mounts for new parameters is already loading, and `refetch` would request the previous ones.
  const refreshControl = useRefreshControl({ isStale: isStale && fetchStatus === 'idle', refetch });
  const data = isResourceUnavailable(query.error) ? undefined : query.data;
  // A row whose sort key changes between two requests can be on two pages.
  const items = useMemo(() => uniqBy(getItems(data), ({ id }) => id), [data]);

  if (items.length === 0) {
    return (
      <ScrollContent refreshControl={refreshControl}>
        {header}
        {data && !query.isPlaceholderData ? emptyState : <QueryFallback query={query} skeleton={skeleton} />}
      </ScrollContent>
    );
  }

  const loadNextPage = async (): Promise<void> => {
    if (!hasNextPage || isFetchingNextPage || isFetchNextPageError) {
      return;
    }
    // The next page would displace a refresh that is running, or that is due on reconnecting.
    if (fetchStatus === 'fetching' || !isOnline) {
      await refetch({ cancelRefetch: false });
    }
    await query.fetchNextPage({ cancelRefetch: false });
  };

  return (
    <Column isFlexible aria-busy={query.isPlaceholderData} style={query.isPlaceholderData && styles.outdated}>
      <FlashList
        ref={listRef}
        data={items}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => <View style={styles.row}>{renderItem(item)}</View>}
        ListHeaderComponent={
          header ? (
            <Column gap="md" style={styles.row}>
              {header}
            </Column>
          ) : null
        }
        ListFooterComponent={
          <Row style={styles.footer}>
            <NextPageStatus query={query} />
          </Row>
        }
        onEndReached={loadNextPage}
        onEndReachedThreshold={1}
        refreshControl={refreshControl}
        maintainVisibleContentPosition={NO_POSITION_ANCHORING}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{ paddingHorizontal: spacing.lg, paddingBottom: insets.bottom }}
      />
    </Column>
  );
}

function NextPageStatus({ query }: { query: PagedQuery<unknown> }): React.JSX.Element | null {
  const { colors } = useTheme();
  if (!query.hasNextPage) {
    return null;
  }
  if (query.isPaused) {
    return <Caption>Connect to see more.</Caption>;
  }
  if (query.isFetchNextPageError && !query.isFetching) {
    return (
      <>
        <Caption>{"Couldn't load more."}</Caption>
        <TextButton label="Retry" onPress={query.fetchNextPage} />
      </>
    );
  }
  return <ActivityIndicator aria-label="Loading more" color={colors.primary} />;
}

const styles = StyleSheet.create({
  row: { paddingBottom: spacing.md },
  // Tall enough for the last row to scroll clear of a floating button.
  footer: { minHeight: sizes.control + spacing.lg, justifyContent: 'center' },
  outdated: { opacity: 0.5 },
});
