import type { Company } from '../../api/generated';
import { useOpenUrl } from '../../hooks/useOpenUrl';
import { formatResponseTime } from '../../lib/jobFormats';
import { formatCompanySize } from '../../lib/labels';
import { formatWebAddress } from '../../lib/urls';
import { AppText, Caption } from '../base/AppText';
import { Card } from '../base/Card';
import { Column, layoutStyles, Row } from '../base/Layout';
import { Menu, MenuButton } from '../base/Menu';
import { Stat } from '../base/Stat';
import { CompanyAvatar, PremiumTag } from './CompanyParts';

type ResponseStats = Pick<Company, 'responseRate' | 'medianResponseDays'>;

export function CompanyOverview({
  company,
}: {
  company: Omit<Company, keyof ResponseStats> & Partial<ResponseStats>;
}): React.JSX.Element {
  const openUrl = useOpenUrl();
  const { website, responseRate = null, medianResponseDays = null } = company;

  return (
    <>
      <Row gap="md">
        <CompanyAvatar company={company} size={64} />
        <Column gap="xs" isFlexible>
          <AppText variant="header" role="heading">
            {company.name}
          </AppText>
          <Row wraps>
            <Caption>{formatCompanySize(company.size)}</Caption>
            <PremiumTag company={company} />
          </Row>
        </Column>
      </Row>
      {responseRate !== null && (
        <Row gap="md" align="stretch">
          <Card style={layoutStyles.flexible}>
            <Stat value={`${responseRate}%`} label="Applicants answered" />
          </Card>
          {medianResponseDays !== null && (
            <Card style={layoutStyles.flexible}>
              <Stat value={formatResponseTime(medianResponseDays)} label="Usual time to answer" />
            </Card>
          )}
        </Row>
      )}
      {website && (
        <Menu>
          <MenuButton
            icon="globe"
            title="Website"
            subtitle={formatWebAddress(website)}
            onPress={() => openUrl(website)}
          />
        </Menu>
      )}
    </>
  );
}
