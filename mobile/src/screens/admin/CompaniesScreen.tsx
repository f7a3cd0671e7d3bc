import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import type { AdminCompany } from '../../api/generated';
import { Card } from '../../components/base/Card';
import { CardHeading } from '../../components/base/CardHeading';
import { CompactFact, CompactFacts } from '../../components/base/Fact';
import { Icon } from '../../components/base/Icon';
import { Row } from '../../components/base/Layout';
import { Tag } from '../../components/base/Tag';
import { CompanyAvatar } from '../../components/companies/CompanyAvatar';
import { PremiumTag } from '../../components/companies/PremiumTag';
import { TabHeader } from '../../components/screen/Header';
import { Screen } from '../../components/screen/Screen';
import { EmptyState } from '../../components/states/EmptyState';
import { PagedList } from '../../components/states/PagedList';
import { useAdminCompanies } from '../../data/moderation';
import { formatDate } from '../../lib/dates';
import { formatCount } from '../../lib/text';
import { AdminSearchBar } from './AdminSearchBar';
import { ReportCountTag } from './ReportCountTag';

export function CompaniesScreen(): React.JSX.Element {
  const navigation = useNavigation();
  const [searchText, setSearchText] = useState('');
  const companiesQuery = useAdminCompanies(searchText);

  return (
    <Screen header={<TabHeader icon="business" title="Companies" />}>
      <AdminSearchBar placeholder="Name, website or owner" onSearch={setSearchText} />
      <PagedList
        key={searchText}
        query={companiesQuery}
        renderItem={(company) => (
          <CompanyCard
            company={company}
            onPress={() => navigation.navigate('CompanyReview', { companyId: company.id })}
          />
        )}
        emptyState={
          <EmptyState
            icon="business"
            title="No companies found"
            message={
              searchText
                ? 'Check the spelling, or try part of the name.'
                : 'Companies appear here as recruiters sign up.'
            }
          />
        }
      />
    </Screen>
  );
}

function CompanyCard({ company, onPress }: { company: AdminCompany; onPress: () => void }): React.JSX.Element {
  return (
    <Card onPress={onPress}>
      <CardHeading
        avatar={<CompanyAvatar company={company} />}
        title={company.name}
        subtitle={formatCount(company.openJobCount, 'open job')}
        tag={<PremiumTag company={company} />}
      >
        <Icon name="chevron-forward" size={18} />
      </CardHeading>
      <CompactFacts>
        <CompactFact icon="mail-outline" text={company.ownerEmail ?? 'No owner'} />
        <CompactFact icon="calendar-outline" text={`Joined ${formatDate(company.createdAt)}`} />
      </CompactFacts>
      {(company.suspended || company.openReportCount > 0) && (
        <Row>
          {company.suspended && <Tag label="Suspended" tone="error" isPill />}
          <ReportCountTag count={company.openReportCount} />
        </Row>
      )}
    </Card>
  );
}
