import { useNavigation } from '@react-navigation/native';
import { Menu, MenuButton, MenuRow } from '../../components/base/Menu';
import { CompanyOverview } from '../../components/companies/CompanyOverview';
import { SuspensionNotice } from '../../components/companies/SuspensionNotice';
import { TabHeader } from '../../components/screen/Header';
import { Screen } from '../../components/screen/Screen';
import { QueryContent } from '../../components/states/QueryContent';
import { useOwnedCompany } from '../../data/companies';

export function OwnedCompanyScreen(): React.JSX.Element {
  const navigation = useNavigation();
  const companyQuery = useOwnedCompany();

  return (
    <Screen header={<TabHeader icon="business" title="Company" />}>
      <QueryContent query={companyQuery}>
        {(company) =>
          company && (
            <>
              {company.suspended && <SuspensionNotice />}
              <CompanyOverview company={company} />
              <Menu>
                <MenuButton
                  icon="create"
                  title="Edit company"
                  subtitle="Name, logo, website and size"
                  onPress={() => navigation.navigate('CompanyEditor', { company })}
                />
              </Menu>
              <Menu>
                <MenuRow
                  icon="star"
                  tone="warning"
                  title={company.premium ? 'Premium employer' : 'Not premium yet'}
                  subtitle={
                    company.premium
                      ? 'Your jobs carry the Premium badge.'
                      : 'We give the badge to established companies after a review.'
                  }
                />
                <MenuRow
                  icon="chatbubble-ellipses"
                  tone="success"
                  title="Answer every applicant"
                  subtitle="Job seekers see how many you answer, and how fast. A rejection counts as an answer."
                />
              </Menu>
            </>
          )
        }
      </QueryContent>
    </Screen>
  );
}
