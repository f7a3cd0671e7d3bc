import { getErrorMessage, isRefusal } from '../../api/apiError';
import { Caption } from '../base/AppText';
import { Column, Row } from '../base/Layout';
import { Notice } from '../base/Notice';
import { ProgressBar } from '../base/Progress';
import { TextButton } from '../base/TextButton';
import type { ResumeUpload } from './useResumeUpload';

export function ResumeUploadStatus({ upload }: { upload: ResumeUpload }): React.JSX.Element | null {
  const { progress, error } = upload;
  if (progress) {
    const percentage = Math.round(progress.fraction * 100);
    return (
      <Column
        accessible
        role="progressbar"
        aria-label="Uploading résumé"
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={percentage}
        gap="xs"
      >
        <Row>
          <Caption numberOfLines={1} isFlexible>{`Uploading ${progress.fileName}`}</Caption>
          <Caption>{`${percentage}%`}</Caption>
        </Row>
        <ProgressBar fraction={progress.fraction} />
      </Column>
    );
  }

  return (
    error && (
      <Notice tone="error" text={getErrorMessage(error)}>
        {!isRefusal(error) && <TextButton label="Retry" color="error" onPress={upload.retryUpload} />}
      </Notice>
    )
  );
}
