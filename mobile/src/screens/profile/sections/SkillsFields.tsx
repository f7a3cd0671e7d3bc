import { useController } from 'react-hook-form';
import { SkillsInput } from '../../../components/forms/SkillsInput';
import type { ProfileFieldsProps } from '../profileForm';
import { ResumeSkillsImport } from './ResumeSkillsImport';

export function SkillsFields({ form: { control } }: ProfileFieldsProps): React.JSX.Element {
  const { field: skills, fieldState } = useController({ control, name: 'skills' });
  const { field: skillText } = useController({ control, name: 'skillText' });

  return (
    <>
      <ResumeSkillsImport
        currentSkills={skills.value}
        onAddSkills={(addedSkills) => skills.onChange([...skills.value, ...addedSkills])}
      />
      <SkillsInput
        label="Your skills"
        skills={skills.value}
        onChangeSkills={skills.onChange}
        text={skillText.value}
        onChangeText={skillText.onChange}
        error={fieldState.error?.message}
        showsPopularSkills
      />
    </>
  );
}
