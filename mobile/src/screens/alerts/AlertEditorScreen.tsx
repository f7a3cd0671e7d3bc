import { isEqual } from 'es-toolkit';
import { useState } from 'react';
import { AlertChannel } from '../../api/generated';
import { Button } from '../../components/base/Button';
import { ChipGroup } from '../../components/base/Chip';
import { RadioChips } from '../../components/forms/ChoiceChips';
import { Field } from '../../components/forms/Field';
import { Fieldset } from '../../components/forms/Fieldset';
import { TextField } from '../../components/forms/TextField';
import { JobFilterFields } from '../../components/jobs/JobFilterFields';
import { PushPermissionNotice } from '../../components/notifications/PushPermissionNotice';
import { ActionBar } from '../../components/screen/ActionBar';
import { BackHeader } from '../../components/screen/Header';
import { Screen } from '../../components/screen/Screen';
import { ScrollContent } from '../../components/screen/ScrollContent';
import { useServices } from '../../context/ServicesContext';
import { useDeleteAlert, useSaveAlert } from '../../data/alerts';
import { useSubmit } from '../../data/client/useSubmit';
import { usePushPermission, useRequestPushPermission } from '../../data/push';
import { useConfirmedAction } from '../../hooks/useConfirmedAction';
import { useEditorExit } from '../../hooks/useEditorExit';
import { useFilterDraft } from '../../hooks/useFilterDraft';
import { EMPTY_JOB_FILTER, toJobFilter } from '../../lib/jobFilter';
import { ALERT_CHANNEL_LABELS } from '../../lib/labels';
import { MAX_KEYWORD_LENGTH } from '../../lib/limits';
import type { ScreenProps } from '../../navigation/routes';
import type { Confirmation } from '../../services/services';

const CHANNEL_OPTIONS = Object.values(AlertChannel).map((channel) => ({
  label: ALERT_CHANNEL_LABELS[channel],
  value: channel,
}));

const DELETE_CONFIRMATION: Confirmation = {
  title: 'Delete this alert?',
  message: 'You will stop hearing about the jobs that it matches.',
  confirmLabel: 'Delete',
  isDestructive: true,
};

export function AlertEditorScreen({ route }: ScreenProps<'AlertEditor'>): React.JSX.Element {
  const { alert } = route.params;
  const initialFilter = toJobFilter(alert ?? route.params.filter ?? EMPTY_JOB_FILTER);
  const initialChannel = alert?.channel ?? 'both';
  const { draft, updateDraft, filter } = useFilterDraft(initialFilter);
  const [selectedChannel, setSelectedChannel] = useState(initialChannel);

  const { snackbar } = useServices();
  const isPushDenied = usePushPermission() === 'denied';
  const requestPermission = useRequestPushPermission();
  const saveAlert = useSaveAlert();
  const deleteAlert = useDeleteAlert();
  const confirmAction = useConfirmedAction();
  useEditorExit({
    isDirty: selectedChannel !== initialChannel || !isEqual(filter, initialFilter),
    isSaved: saveAlert.isSuccess || deleteAlert.isSuccess,
  });

  const isSaving = requestPermission.isPending || saveAlert.isPending;
  const submitAlert = useSubmit(async () => {
    const needsEmailFallback = selectedChannel !== 'email' && (await requestPermission.mutateAsync()) === 'denied';
    await saveAlert.mutateAsync({ ...filter, id: alert?.id, channel: needsEmailFallback ? 'email' : selectedChannel });
    snackbar.showMessage({
      text: needsEmailFallback ? 'Alert saved. Notifications are off, so it will come by e-mail.' : 'Alert saved.',
    });
  });

  return (
    <Screen header={<BackHeader title={alert ? 'Edit alert' : 'New alert'} />}>
      <ScrollContent>
        <Fieldset isSaving={isSaving}>
          <TextField
            label="Keyword"
            icon="search"
            placeholder="Skill, role or company"
            autoCapitalize="none"
            autoCorrect={false}
            maxLength={MAX_KEYWORD_LENGTH}
            value={draft.keyword ?? ''}
            onChangeText={(text) => updateDraft({ keyword: text || null })}
          />
          <Field label="Tell me by">
            {isPushDenied ? (
              <PushPermissionNotice />
            ) : (
              <ChipGroup>
                <RadioChips options={CHANNEL_OPTIONS} value={selectedChannel} onChange={setSelectedChannel} />
              </ChipGroup>
            )}
          </Field>
          <JobFilterFields filter={draft} onChange={updateDraft} />
        </Fieldset>
      </ScrollContent>
      <ActionBar>
        {alert && (
          <Button
            variant="destructive"
            label="Delete"
            offlineLabel="Delete"
            isBusy={deleteAlert.isPending}
            onPress={() => confirmAction(DELETE_CONFIRMATION, () => deleteAlert.mutate(alert.id))}
          />
        )}
        <Button label="Save alert" offlineLabel="Connect to save" isBusy={isSaving} isFlexible onPress={submitAlert} />
      </ActionBar>
    </Screen>
  );
}
