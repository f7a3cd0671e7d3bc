import { upperFirst } from 'es-toolkit';
import type { JobReport, ModerationAction, ModerationActionKind } from '../../api/generated';
import { AppText, Caption } from '../../components/base/AppText';
import { Card } from '../../components/base/Card';
import { Row } from '../../components/base/Layout';
import { Section } from '../../components/base/Section';
import { Tag } from '../../components/base/Tag';
import { formatDayAndTime } from '../../lib/dates';
import { REPORT_REASON_LABELS } from '../../lib/labels';
import { joinFacts } from '../../lib/text';

const ACTION_LABELS: Record<ModerationActionKind, string> = {
  grantPremium: 'Premium granted',
  revokePremium: 'Premium revoked',
  suspendCompany: 'Company suspended',
  restoreCompany: 'Company restored',
  removeJob: 'Post removed',
  restoreJob: 'Post restored',
  dismissReports: 'Reports dismissed',
};

interface ModerationHistoryProps {
  reports: JobReport[];
  actions: ModerationAction[];
  /** Given for a company's history, whose entries then name their posts. */
  onOpenPost?: (jobId: string) => void;
}

export function ModerationHistory({ reports, actions, onOpenPost }: ModerationHistoryProps): React.JSX.Element {
  return (
    <>
      {reports.length > 0 && (
        <Section title="Reports">
          {reports.map((report) => (
            <Card key={report.id} gap="xs" onPress={onOpenPost && (() => onOpenPost(report.jobId))}>
              <Row>
                <AppText weight="medium" isFlexible>
                  {REPORT_REASON_LABELS[report.reason]}
                </AppText>
                {report.resolvedAt ? (
                  <Tag label="Resolved" tone="neutral" isPill />
                ) : (
                  <Tag label="To review" tone="warning" isPill />
                )}
              </Row>
              <EntryDetails text={report.details} time={report.createdAt} facts={[onOpenPost && report.jobTitle]} />
            </Card>
          ))}
        </Section>
      )}
      {actions.length > 0 && (
        <Section title="Decisions">
          {actions.map((action) => (
            <Card key={action.id} gap="xs">
              <AppText weight="medium">{ACTION_LABELS[action.kind]}</AppText>
              <EntryDetails
                text={action.reason}
                time={action.createdAt}
                facts={[action.adminEmail, onOpenPost && action.jobTitle]}
              />
            </Card>
          ))}
        </Section>
      )}
    </>
  );
}

interface EntryDetailsProps {
  text: string | null;
  time: string;
  facts: Parameters<typeof joinFacts>;
}

function EntryDetails({ text, time, facts }: EntryDetailsProps): React.JSX.Element {
  return (
    <>
      {text && (
        <AppText variant="label" weight="regular">
          {text}
        </AppText>
      )}
      <Caption>{joinFacts(upperFirst(formatDayAndTime(time)), ...facts)}</Caption>
    </>
  );
}
