import { upperFirst } from 'es-toolkit';
import { View } from 'react-native';
import type { ApplicationStatus, HistoryEntry } from '../../api/generated';
import { formatDayAndTime } from '../../lib/dates';
import { APPLICATION_STATUS_TAGS, APPLICATION_STEPS } from '../../lib/labels';
import { createStylesHook, radius, spacing, useTheme } from '../../theme';
import { AppText, Caption } from '../base/AppText';
import { Card } from '../base/Card';
import { Icon } from '../base/Icon';
import { Column, Row } from '../base/Layout';

const MARKER_SIZE = 20;

interface TimelineProps {
  history: HistoryEntry[];
  /** The steps that may still follow. */
  upcomingStatuses?: ApplicationStatus[];
}

export function Timeline({ history, upcomingStatuses = [] }: TimelineProps): React.JSX.Element {
  const styles = useStyles();
  const steps = [...history, ...upcomingStatuses.map((status) => ({ status, at: null, message: null }))];
  const currentStepIndex = upcomingStatuses.length > 0 ? history.length - 1 : null;

  return (
    <View role="list">
      {steps.map(({ status, at, message }, stepIndex) => (
        <Row key={status} accessible role="listitem" gap="md" align="stretch">
          <Column align="center">
            {at ? (
              <ReachedMarker status={status} isCurrent={stepIndex === currentStepIndex} />
            ) : (
              <View style={[styles.marker, styles.upcomingMarker]} />
            )}
            {stepIndex < steps.length - 1 && (
              <View style={[styles.line, stepIndex < history.length - 1 && styles.reachedLine]} />
            )}
          </Column>
          <Column isFlexible style={stepIndex < steps.length - 1 && styles.step}>
            <AppText weight={at ? 'medium' : 'regular'} color={at ? 'textPrimary' : 'textSecondary'}>
              {APPLICATION_STATUS_TAGS[status].label}
            </AppText>
            <Caption>{at ? upperFirst(formatDayAndTime(at)) : 'Not yet'}</Caption>
            {message && (
              <Card style={styles.message}>
                <AppText variant="label" weight="regular" selectable>
                  {message}
                </AppText>
              </Card>
            )}
          </Column>
        </Row>
      ))}
    </View>
  );
}

function ReachedMarker({ status, isCurrent }: { status: ApplicationStatus; isCurrent: boolean }): React.JSX.Element {
  const styles = useStyles();
  const { colors } = useTheme();
  if (isCurrent) {
    return (
      <View style={[styles.marker, styles.currentMarker]}>
        <View style={styles.currentDot} />
      </View>
    );
  }

  const isProgress = APPLICATION_STEPS.includes(status);
  return (
    <View
      style={[
        styles.marker,
        { backgroundColor: colors[isProgress ? 'primary' : APPLICATION_STATUS_TAGS[status].tone] },
      ]}
    >
      <Icon name={isProgress ? 'checkmark' : 'close'} size={14} color="onPrimary" />
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  marker: {
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.full,
  },
  currentMarker: { borderWidth: 2, borderColor: colors.primary },
  currentDot: { width: spacing.md, height: spacing.md, borderRadius: radius.full, backgroundColor: colors.primary },
  upcomingMarker: { borderWidth: 1.5, borderColor: colors.inputBorder },
  line: { flex: 1, width: 2, marginVertical: 2, backgroundColor: colors.divider },
  reachedLine: { backgroundColor: colors.primary },
  step: { paddingBottom: spacing.lg },
  message: { marginTop: spacing.sm, padding: spacing.md },
}));
