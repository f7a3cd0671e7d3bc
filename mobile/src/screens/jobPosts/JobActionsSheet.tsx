import { useNavigation } from '@react-navigation/native';
import { Menu, MenuButton } from '../../components/base/Menu';
import { Sheet } from '../../components/screen/Sheet';
import { useServices } from '../../context/ServicesContext';
import { useSubmit } from '../../data/client/useSubmit';
import { type OwnedJob, useDeleteDraft, useSaveJob, useShareJob } from '../../data/jobPosts';
import { useConfirmedAction } from '../../hooks/useConfirmedAction';
import type { Confirmation } from '../../services/services';
import { sizes } from '../../theme';

const OFFLINE_MESSAGE = 'Connect to change this job';

const CLOSE_CONFIRMATION: Confirmation = {
  title: 'Close this job?',
  message: 'It will stop taking applications. You keep its applicants, and can reopen it later.',
  confirmLabel: 'Close job',
  isDestructive: true,
};

const DELETE_CONFIRMATION: Confirmation = {
  title: 'Delete this draft?',
  message: 'This cannot be undone.',
  confirmLabel: 'Delete',
  isDestructive: true,
};

export function JobActionsSheet({ job, onClose }: { job: OwnedJob; onClose: () => void }): React.JSX.Element {
  const navigation = useNavigation();
  const { snackbar } = useServices();
  const shareJob = useShareJob(job.id);
  const saveJob = useSaveJob(job.id);
  const deleteDraft = useDeleteDraft();
  const confirmAction = useConfirmedAction();

  const closeAndRun = (action: () => void) => (): void => {
    onClose();
    action();
  };
  const createSuccessOptions = (text: string): { onSuccess: () => void } => ({
    onSuccess: closeAndRun(() => snackbar.showMessage({ text, bottomOffset: sizes.control })),
  });
  const closeJob = useSubmit(() => saveJob.mutateAsync({ status: 'closed' }, createSuccessOptions('Job closed.')));
  const reopenJob = useSubmit(() => saveJob.mutateAsync({ status: 'open' }, createSuccessOptions('Job reopened.')));
  const deleteJob = (): void => deleteDraft.mutate(job.id, createSuccessOptions('Draft deleted.'));

  return (
    <Sheet title={job.title} onClose={onClose}>
      <Menu>
        {!job.removed && (
          <MenuButton
            icon="create"
            title="Edit"
            onPress={closeAndRun(() => navigation.navigate('JobEditor', { job }))}
          />
        )}
        <MenuButton
          icon="eye"
          title="Preview"
          onPress={closeAndRun(() => navigation.navigate('JobPreview', { job }))}
        />
        <MenuButton
          icon="copy"
          title="Duplicate"
          onPress={closeAndRun(() => navigation.navigate('JobEditor', { template: job }))}
        />
        {job.status === 'open' && (
          <MenuButton
            icon="share-social"
            title="Share"
            offlineMessage="Connect to share"
            isBusy={shareJob.isPending}
            onPress={shareJob.mutate}
          />
        )}
        {job.status === 'open' && (
          <MenuButton
            icon="lock-closed"
            tone="error"
            title="Close job"
            offlineMessage={OFFLINE_MESSAGE}
            isBusy={saveJob.isPending}
            onPress={() => confirmAction(CLOSE_CONFIRMATION, closeJob)}
          />
        )}
        {job.status === 'closed' && !job.removed && (
          <MenuButton
            icon="lock-open"
            tone="success"
            title="Reopen job"
            offlineMessage={OFFLINE_MESSAGE}
            isBusy={saveJob.isPending}
            onPress={reopenJob}
          />
        )}
        {job.status === 'draft' && (
          <MenuButton
            icon="trash"
            tone="error"
            title="Delete draft"
            offlineMessage={OFFLINE_MESSAGE}
            isBusy={deleteDraft.isPending}
            onPress={() => confirmAction(DELETE_CONFIRMATION, deleteJob)}
          />
        )}
      </Menu>
    </Sheet>
  );
}
