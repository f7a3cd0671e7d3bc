import { Notice } from '../../components/base/Notice';
import { ResumeField } from '../../components/profile/ResumeField';
import { BackHeader } from '../../components/screen/Header';
import { Screen } from '../../components/screen/Screen';
import { ScrollContent } from '../../components/screen/ScrollContent';

export function ResumeScreen(): React.JSX.Element {
  return (
    <Screen header={<BackHeader title="Résumé" />}>
      <ScrollContent>
        <ResumeField />
        <Notice
          tone="info"
          icon="lock-closed-outline"
          text="Only companies you apply to can open your résumé. They always get the latest one."
        />
      </ScrollContent>
    </Screen>
  );
}
