import { StyleSheet } from 'react-native';
import { useProfile } from '../../data/profile';
import { useDeleteResume, useOpenOwnResume } from '../../data/resume';
import { useConfirmedAction } from '../../hooks/useConfirmedAction';
import { formatDay } from '../../lib/dates';
import { joinFacts } from '../../lib/text';
import type { Confirmation } from '../../services/services';
import { spacing } from '../../theme';
import { Column, Row } from '../base/Layout';
import { Menu, MenuButton } from '../base/Menu';
import { TextButton } from '../base/TextButton';
import { ResumeUploadStatus } from './ResumeUploadStatus';
import { useResumeUpload } from './useResumeUpload';

const OFFLINE_MESSAGE = 'Connect to manage your résumé';

const REMOVE_CONFIRMATION: Confirmation = {
  title: 'Remove your résumé?',
  message: 'Companies you applied to will no longer see it, and you will need one to apply again.',
  confirmLabel: 'Remove',
  isDestructive: true,
};

/** Uploads, opens, replaces and removes the seeker's résumé. Each change is saved at once. */
export function ResumeField({ onUploaded }: { onUploaded?: () => void }): React.JSX.Element {
  const { data: profile } = useProfile();
  const upload = useResumeUpload(onUploaded);
  const openResume = useOpenOwnResume();
  const deleteResume = useDeleteResume();
  const confirmAction = useConfirmedAction();
  const isBusy = upload.progress !== undefined || deleteResume.isPending;

  return (
    <Column gap="md">
      {profile?.resumeFileName ? (
        <Menu>
          <MenuButton
            icon="document-text"
            tone="success"
            title={profile.resumeFileName}
            subtitle={joinFacts(
              profile.resumeUploadedAt && `Uploaded ${formatDay(profile.resumeUploadedAt)}`,
              'Tap to view',
            )}
            offlineMessage={OFFLINE_MESSAGE}
            isBusy={openResume.isPending}
            onPress={openResume.mutate}
          />
          <Row gap="xl" style={styles.actions}>
            <TextButton
              label="Replace"
              aria-label="Replace résumé"
              icon="swap-horizontal"
              offlineMessage={OFFLINE_MESSAGE}
              disabled={isBusy}
              onPress={upload.pickAndUpload}
            />
            <TextButton
              label="Remove"
              aria-label="Remove résumé"
              icon="trash-outline"
              color="error"
              offlineMessage={OFFLINE_MESSAGE}
              disabled={isBusy}
              onPress={() => confirmAction(REMOVE_CONFIRMATION, deleteResume.mutate)}
            />
          </Row>
        </Menu>
      ) : (
        <Menu>
          <MenuButton
            icon="cloud-upload"
            title="Upload your résumé"
            subtitle="PDF, up to 5 MB"
            offlineMessage={OFFLINE_MESSAGE}
            isBusy={isBusy}
            onPress={upload.pickAndUpload}
          />
        </Menu>
      )}
      <ResumeUploadStatus upload={upload} />
    </Column>
  );
}

const styles = StyleSheet.create({ actions: { justifyContent: 'flex-end', paddingVertical: spacing.md } });
