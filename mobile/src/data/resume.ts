import { useIsMutating, useMutation, type UseMutationResult, useQueryClient } from '@tanstack/react-query';
import type { AxiosInstance } from 'axios';
import { ApiError } from '../api/apiError';
import { downloadBytes, uploadFile } from '../api/fileTransfers';
import type { Profile, ResumeSkills } from '../api/generated';
import { useServices } from '../context/ServicesContext';
import { useApi } from '../context/SessionContext';
import { MAX_RESUME_SIZE_BYTES } from '../lib/limits';
import type { PickedFile } from '../services/filePicker';
import type { DownloadedFile } from '../services/services';
import { cacheProfile } from './profile';

const UPLOAD_MUTATION_KEY = ['uploadResume'];

export function useUploadResume(onProgress: (fraction: number) => void): UseMutationResult<Profile, Error, PickedFile> {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationKey: UPLOAD_MUTATION_KEY,
    onMutate: () => onProgress(0),
    async mutationFn(file: PickedFile) {
      if ((file.sizeBytes ?? 0) > MAX_RESUME_SIZE_BYTES) {
        throw new ApiError('The résumé must be a PDF of 5 MB or less.', 'refused');
      }
      return uploadFile<Profile>(api, '/profile/resume', file, onProgress);
    },
    onSuccess: (profile) => cacheProfile(queryClient, profile),
    meta: { isErrorHandled: true },
  });
}

export function useIsUploadingResume(): boolean {
  return useIsMutating({ mutationKey: UPLOAD_MUTATION_KEY }) > 0;
}

export function useDeleteResume(): UseMutationResult<Profile, Error, void> {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: async () => (await api.delete<Profile>('/profile/resume')).data,
    onSuccess: (profile) => cacheProfile(queryClient, profile),
  });
}

export function useFindResumeSkills(): UseMutationResult<ResumeSkills, Error, void> {
  const api = useApi();
  return useMutation({ mutationFn: async () => (await api.get<ResumeSkills>('/profile/resume/skills')).data });
}

export function useOpenOwnResume(): UseMutationResult<void, Error, void> {
  const api = useApi();
  const { sharing } = useServices();
  return useMutation({
    async mutationFn() {
      const { data: profile } = await api.get<Profile>('/profile');
      await sharing.openFile(await downloadResume(api, profile));
    },
  });
}

/** `profile` must come from a new response, because its link expires after 10 minutes. */
export async function downloadResume(
  api: AxiosInstance,
  profile: Pick<Profile, 'resumeUrl' | 'resumeFileName'> | null,
): Promise<DownloadedFile> {
  if (!profile?.resumeUrl || !profile.resumeFileName) {
    throw new ApiError('This résumé is no longer available.', 'refused');
  }
  return {
    name: profile.resumeFileName,
    mimeType: 'application/pdf',
    bytes: await downloadBytes(api, profile.resumeUrl),
  };
}
