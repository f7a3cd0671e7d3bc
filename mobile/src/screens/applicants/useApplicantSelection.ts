import { xor } from 'es-toolkit';
import { useState } from 'react';
import type { Applicant } from '../../api/generated';
import { useServices } from '../../context/ServicesContext';
import { MAX_BULK_CHANGE_COUNT } from '../../lib/limits';

export interface ApplicantSelection {
  selectedApplicants: Applicant[];
  selectableCount: number;
  toggleApplicant: (applicationId: string) => void;
  /** Selects from the top of the list, up to `MAX_BULK_CHANGE_COUNT`. */
  selectAll: () => void;
  clearSelection: () => void;
}

export function isSelectable(applicant: Applicant): boolean {
  return applicant.allowedStatuses.length > 0;
}

/** The selection is always a subset of `applicants`, so a bulk change never reaches someone who has left the list. */
export function useApplicantSelection(applicants: Applicant[]): ApplicantSelection {
  const { snackbar } = useServices();
  const [selectedIds, setSelectedIds] = useState<string[]>([]);
  const selectableApplicants = applicants.filter(isSelectable);
  const selectedApplicants = selectableApplicants.filter(({ id }) => selectedIds.includes(id));

  return {
    selectedApplicants,
    selectableCount: selectableApplicants.length,
    toggleApplicant(applicationId) {
      const nextIds = xor(getIds(selectedApplicants), [applicationId]);
      if (nextIds.length > MAX_BULK_CHANGE_COUNT) {
        snackbar.showMessage({ text: `You can select up to ${MAX_BULK_CHANGE_COUNT} applicants at a time.` });
        return;
      }
      setSelectedIds(nextIds);
    },
    selectAll: () => setSelectedIds(getIds(selectableApplicants).slice(0, MAX_BULK_CHANGE_COUNT)),
    clearSelection: () => setSelectedIds([]),
  };
}

function getIds(applicants: Applicant[]): string[] {
  return applicants.map(({ id }) => id);
}
