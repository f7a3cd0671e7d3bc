import { xor } from 'es-toolkit';
import { useState } from 'react';
import type { ResumeSkills } from '../../../api/generated';
import { AppText } from '../../../components/base/AppText';
import { Button } from '../../../components/base/Button';
import { ChipGroup } from '../../../components/base/Chip';
import { Menu, MenuButton } from '../../../components/base/Menu';
import { Notice } from '../../../components/base/Notice';
import { TextButton } from '../../../components/base/TextButton';
import { CheckChip } from '../../../components/forms/ChoiceChips';
import { ResumeUploadStatus } from '../../../components/profile/ResumeUploadStatus';
import { useResumeUpload } from '../../../components/profile/useResumeUpload';
import { Sheet } from '../../../components/screen/Sheet';
import { useProfile } from '../../../data/profile';
import { useFindResumeSkills } from '../../../data/resume';
import { MAX_SKILL_COUNT } from '../../../lib/limits';
import { excludeSkills } from '../../../lib/skillInput';
import { formatCount } from '../../../lib/text';

/** More chips than this would push the sheet's button off a small screen. */
const MAX_SHORT_SHEET_SKILL_COUNT = 12;

interface ResumeSkillsImportProps {
  currentSkills: string[];
  onAddSkills: (skills: string[]) => void;
}

/** Uploads a résumé if there is none, and offers the skills that the server finds in it. */
export function ResumeSkillsImport({ currentSkills, onAddSkills }: ResumeSkillsImportProps): React.JSX.Element {
  const resumeFileName = useProfile().data?.resumeFileName;
  const findSkills = useFindResumeSkills();
  const [newSkills, setNewSkills] = useState<string[]>([]);

  const readResume = (): void =>
    findSkills.mutate(undefined, { onSuccess: ({ skills }) => setNewSkills(excludeSkills(skills, currentSkills)) });
  const upload = useResumeUpload(readResume);
  const addSkills = (skills: string[]): void => {
    onAddSkills(skills);
    findSkills.reset();
  };

  return (
    <>
      <Menu>
        <MenuButton
          icon="document-text"
          title="Fill from my résumé"
          subtitle={resumeFileName ?? 'PDF, up to 5 MB'}
          offlineMessage="Connect to read your résumé"
          isBusy={findSkills.isPending || upload.progress !== undefined}
          onPress={resumeFileName ? readResume : upload.pickAndUpload}
        />
      </Menu>
      <ResumeUploadStatus upload={upload} />
      {findSkills.data && newSkills.length === 0 && (
        <Notice tone="warning" text={explainNoNewSkills(findSkills.data)}>
          <TextButton label="New PDF" color="warning" onPress={upload.pickAndUpload} />
        </Notice>
      )}
      {findSkills.data && newSkills.length > 0 && (
        <FoundSkillsSheet
          skills={newSkills}
          maxCount={MAX_SKILL_COUNT - currentSkills.length}
          onConfirm={addSkills}
          onClose={findSkills.reset}
        />
      )}
    </>
  );
}

function explainNoNewSkills({ hasText, skills }: ResumeSkills): string {
  if (!hasText) {
    return 'No text was found in your résumé. It may be a scan, so add your skills below.';
  }
  return skills.length === 0
    ? 'We found no tech skills in your résumé. Add them below.'
    : 'You already have every skill we found in your résumé.';
}

interface FoundSkillsSheetProps {
  skills: string[];
  maxCount: number;
  onConfirm: (skills: string[]) => void;
  onClose: () => void;
}

function FoundSkillsSheet({ skills, maxCount, onConfirm, onClose }: FoundSkillsSheetProps): React.JSX.Element {
  const [selectedSkills, setSelectedSkills] = useState(skills.slice(0, maxCount));
  const limitNote = skills.length > maxCount ? ` Your profile has room for ${maxCount} more.` : '';

  return (
    <Sheet
      title={`We found ${formatCount(skills.length, 'new skill')}`}
      isTall={skills.length > MAX_SHORT_SHEET_SKILL_COUNT}
      onClose={onClose}
      footer={
        <Button
          label={`Add ${formatCount(selectedSkills.length, 'skill')}`}
          isDisabled={selectedSkills.length === 0}
          isFlexible
          onPress={() => onConfirm(selectedSkills)}
        />
      }
    >
      <AppText color="textSecondary">{`Untick any that you would rather leave out.${limitNote}`}</AppText>
      <ChipGroup>
        {skills.map((skill) => (
          <CheckChip
            key={skill}
            label={skill}
            isChecked={selectedSkills.includes(skill)}
            isDisabled={xor(selectedSkills, [skill]).length > maxCount}
            onPress={() => setSelectedSkills(xor(selectedSkills, [skill]))}
          />
        ))}
      </ChipGroup>
    </Sheet>
  );
}
