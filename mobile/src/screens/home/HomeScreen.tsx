import { useNavigation } from '@react-navigation/native';
import { isEqual } from 'es-toolkit';
import { useState } from 'react';
import { Button } from '../../components/base/Button';
import { IconButton } from '../../components/base/IconButton';
import { Column, layoutStyles } from '../../components/base/Layout';
import { InputButton } from '../../components/forms/InputButton';
import { JobList } from '../../components/jobs/JobList';
import { NoMatchesState } from '../../components/jobs/NoMatchesState';
import { TabHeader } from '../../components/screen/Header';
import { Screen } from '../../components/screen/Screen';
import { EmptyState } from '../../components/states/EmptyState';
import { EMPTY_FEED_FILTER, useFeed } from '../../data/jobs';
import { useUnreadCount } from '../../data/notifications';
import { formatDayAndTime } from '../../lib/dates';
import { FeedChips } from './FeedChips';

export function HomeScreen(): React.JSX.Element {
  const navigation = useNavigation();
  const [filter, setFilter] = useState(EMPTY_FEED_FILTER);
  const feedQuery = useFeed(filter);

  const emptyState = isEqual(filter, EMPTY_FEED_FILTER) ? (
    <EmptyState
      icon="sparkles"
      title="Add skills to see recommendations"
      message="No open job matches your profile yet. More skills bring more matches."
    >
      <Button label="Edit my skills" onPress={() => navigation.navigate('ProfileEditor', { section: 'skills' })} />
    </EmptyState>
  ) : (
    <NoMatchesState onClearFilters={() => setFilter(EMPTY_FEED_FILTER)} />
  );

  return (
    <Screen
      header={<HomeHeader />}
      offlineDetail={feedQuery.data && `Showing jobs from ${formatDayAndTime(feedQuery.dataUpdatedAt)}.`}
    >
      <Column style={layoutStyles.screenInset}>
        <InputButton
          isFilled
          icon="search"
          aria-label="Search jobs"
          placeholder="Skill, role or company"
          onPress={() => navigation.navigate('Search')}
        />
      </Column>
      <FeedChips filter={filter} onChange={(changes) => setFilter({ ...filter, ...changes })} />
      <JobList key={JSON.stringify(filter)} query={feedQuery} selectedLocations={filter} emptyState={emptyState} />
    </Screen>
  );
}

function HomeHeader(): React.JSX.Element {
  const navigation = useNavigation();
  const unreadCount = useUnreadCount();
  return (
    <TabHeader icon="home" title="Jobs for you">
      <IconButton
        icon="notifications-outline"
        label={unreadCount > 0 ? `Inbox, ${unreadCount} unread` : 'Inbox'}
        badgeCount={unreadCount}
        onPress={() => navigation.navigate('Inbox')}
      />
    </TabHeader>
  );
}
