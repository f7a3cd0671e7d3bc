import { useState } from 'react';
import { TabHeader } from '../../components/screen/Header';
import { Screen } from '../../components/screen/Screen';
import { EmptyState } from '../../components/states/EmptyState';
import { PagedList } from '../../components/states/PagedList';
import { useAdminJobs } from '../../data/moderation';
import { AdminSearchBar } from './AdminSearchBar';
import { PostCard } from './PostCard';

export function PostsScreen(): React.JSX.Element {
  const [searchText, setSearchText] = useState('');
  const jobsQuery = useAdminJobs({ query: searchText });

  return (
    <Screen header={<TabHeader icon="flag" title="Posts" />}>
      <AdminSearchBar placeholder="Title, company or any word" onSearch={setSearchText} />
      <PagedList
        key={searchText}
        query={jobsQuery}
        renderItem={(job) => <PostCard job={job} />}
        emptyState={
          <EmptyState
            icon="flag"
            title="No posts found"
            message={
              searchText
                ? 'Check the spelling, or try fewer words.'
                : 'Published jobs appear here, reported ones first.'
            }
          />
        }
      />
    </Screen>
  );
}
