import type { Company } from '../../api/generated';
import { useOpenUrl } from '../../hooks/useOpenUrl';
import { formatResponseTime } from '../../lib/jobFormats';
import { formatCompanySize } from '../../lib/labels';
import { formatWebAddress } from '../../lib/urls';
import { Caption } from '../base/AppText';
import { Card } from '../base/Card';
import { layoutStyles, Row } from '../base/Layout';
import { Menu, MenuButton } from '../base/Menu';
import { Stat } from '../base/Stat';
import { CompanyHeading } from './CompanyHeading';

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
      <CompanyHeading company={company} title={company.name} logoSize={64}>
        <Caption>{formatCompanySize(company.size)}</Caption>
      </CompanyHeading>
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
