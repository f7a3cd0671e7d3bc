import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import type { Alert } from '../../api/generated';
import { Card } from '../../components/base/Card';
import { CardHeading } from '../../components/base/CardHeading';
import { CompactFact } from '../../components/base/Fact';
import { Row } from '../../components/base/Layout';
import { TextButton } from '../../components/base/TextButton';
import { Toggle } from '../../components/forms/Toggle';
import { useSaveAlert } from '../../data/alerts';
import { useSubmit } from '../../data/client/useSubmit';
import { describeJobFilter, toJobFilter } from '../../lib/jobFilter';
import { ALERT_CHANNEL_LABELS } from '../../lib/labels';

export function AlertCard({ alert }: { alert: Alert }): React.JSX.Element {
  const navigation = useNavigation();
  const saveAlert = useSaveAlert();
  const setActive = useSubmit((active: boolean) => saveAlert.mutateAsync({ id: alert.id, active }));
  const { title, summary } = describeJobFilter(alert);
  const isActive = (saveAlert.isPending ? saveAlert.variables.active : undefined) ?? alert.active;

  return (
    <Card gap="md">
      <CardHeading title={title} subtitle={summary}>
        <Toggle
          label={`${title} alert`}
          value={isActive}
          offlineMessage="Connect to change this alert"
          onChange={setActive}
        />
      </CardHeading>
      <Row gap="md" wraps>
        <Row style={styles.channel}>
          <CompactFact
            icon={isActive ? 'paper-plane-outline' : 'pause-circle-outline'}
            text={isActive ? ALERT_CHANNEL_LABELS[alert.channel] : 'Paused'}
          />
        </Row>
        <Row gap="md">
          <TextButton
            label="View jobs"
            aria-label={`View jobs for ${title}`}
            onPress={() => navigation.navigate('Search', { filter: toJobFilter(alert) })}
          />
          <TextButton
            label="Edit"
            aria-label={`Edit ${title}`}
            onPress={() => navigation.navigate('AlertEditor', { alert })}
          />
        </Row>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({ channel: { flexGrow: 1 } });
