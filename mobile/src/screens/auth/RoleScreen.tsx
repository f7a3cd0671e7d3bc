import { useState } from 'react';
import type { ChooseRoleRequest } from '../../api/generated';
import { Button } from '../../components/base/Button';
import { Card } from '../../components/base/Card';
import { Icon } from '../../components/base/Icon';
import { Column } from '../../components/base/Layout';
import { MenuRow } from '../../components/base/Menu';
import { PageHeading } from '../../components/base/PageHeading';
import { ActionBar } from '../../components/screen/ActionBar';
import { HeaderBar } from '../../components/screen/Header';
import { Screen } from '../../components/screen/Screen';
import { ScrollContent } from '../../components/screen/ScrollContent';
import { useChooseRole } from '../../data/account';
import { SignOutButton } from '../account/SignOutButton';

const ROLE_CHOICES = [
  {
    role: 'seeker',
    icon: 'search',
    tone: 'highlight',
    title: "I'm looking for a job",
    subtitle: 'See matching jobs, apply and follow each application',
  },
  {
    role: 'recruiter',
    icon: 'business',
    tone: 'success',
    title: "I'm hiring",
    subtitle: 'Post jobs and meet the best applicants first',
  },
] as const;

export function RoleScreen(): React.JSX.Element {
  const [selectedRole, setSelectedRole] = useState<ChooseRoleRequest['role']>('seeker');
  const chooseRole = useChooseRole();

  return (
    <Screen
      header={
        <HeaderBar>
          <SignOutButton />
        </HeaderBar>
      }
    >
      <ScrollContent gap="xl">
        <PageHeading
          title="What brings you to Mauka?"
          subtitle="This sets your type of account, and can't be changed later."
        />
        <Column role="radiogroup" gap="md">
          {ROLE_CHOICES.map(({ role, ...rowProps }) => {
            const isSelected = role === selectedRole;
            return (
              <Card
                key={role}
                role="radio"
                aria-checked={isSelected}
                isSelected={isSelected}
                onPress={() => setSelectedRole(role)}
              >
                <MenuRow {...rowProps}>
                  <Icon
                    name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
                    size={24}
                    color={isSelected ? 'primary' : 'textSecondary'}
                  />
                </MenuRow>
              </Card>
            );
          })}
        </Column>
      </ScrollContent>
      <ActionBar>
        <Button
          label="Continue"
          offlineLabel="Connect to continue"
          isBusy={chooseRole.isPending}
          isFlexible
          onPress={() => chooseRole.mutate({ role: selectedRole })}
        />
      </ActionBar>
    </Screen>
  );
}
