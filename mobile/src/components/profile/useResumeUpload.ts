import { useEffect, useRef, useState } from 'react';
import { getErrorMessage, isRefusal } from '../../api/apiError';
import { useServices } from '../../context/ServicesContext';
import { useUploadResume } from '../../data/resume';
import type { PickedFile } from '../../services/filePicker';

export interface ResumeUpload {
  pickAndUpload: () => void;
  retryUpload: () => void;
  /** Set while a file is being sent. `fraction` is from 0 to 1. */
  progress?: { fileName: string; fraction: number };
  error: Error | null;
}

export function useResumeUpload(onUploaded?: () => void): ResumeUpload {
  const { filePicker, snackbar } = useServices();
  const [fraction, setFraction] = useState(0);
  const upload = useUploadResume(setFraction);

  const isMountedRef = useRef(false);
  useEffect(() => {
    isMountedRef.current = true;
    return () => {
      isMountedRef.current = false;
    };
  }, []);

  const uploadFile = (file: PickedFile | null | undefined): void => {
    if (!file) {
      return;
    }

    upload.mutateAsync(file, { onSuccess: () => onUploaded?.() }).catch((error: unknown) => {
      // An upload can outlast the screen that would show its error.
      if (!isMountedRef.current) {
        snackbar.showMessage({
          text: `Your résumé wasn't uploaded. ${getErrorMessage(error)}`,
          action: isRefusal(error) ? undefined : { label: 'Retry', onPress: () => uploadFile(file) },
        });
      }
    });
  };

  return {
    pickAndUpload() {
      filePicker
        .pickPdf()
        .then(uploadFile, () => snackbar.showMessage({ text: "That file couldn't be opened. Try another one." }));
    },
    retryUpload: () => uploadFile(upload.variables),
    progress: upload.isPending ? { fileName: upload.variables.name, fraction } : undefined,
    error: upload.error,
  };
}
