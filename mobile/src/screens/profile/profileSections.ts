import type { ComponentType } from 'react';
import type { ProfileSectionName } from '../../navigation/routes';
import {
  basicsSchema,
  experienceSchema,
  preferencesSchema,
  type ProfileFieldsProps,
  type SectionSchema,
  skillsSchema,
} from './profileForm';
import { BasicsFields } from './sections/BasicsFields';
import { ExperienceFields } from './sections/ExperienceFields';
import { PreferencesFields } from './sections/PreferencesFields';
import { SkillsFields } from './sections/SkillsFields';

interface ProfileSection {
  /** The title in the profile editor. */
  title: string;
  /** The heading of the onboarding step. */
  heading: { title: string; subtitle: string };
  schema: SectionSchema;
  Fields: ComponentType<ProfileFieldsProps>;
}

/** In the order of the onboarding steps. */
export const PROFILE_SECTIONS: Record<ProfileSectionName, ProfileSection> = {
  basics: {
    title: 'Basic details',
    heading: { title: "Let's start with you", subtitle: 'Only companies you apply to see your profile.' },
    schema: basicsSchema,
    Fields: BasicsFields,
  },
  experience: {
    title: 'Experience',
    heading: { title: 'How long have you worked?', subtitle: 'We match you with jobs at your level.' },
    schema: experienceSchema,
    Fields: ExperienceFields,
  },
  skills: {
    title: 'Skills',
    heading: { title: 'What are your skills?', subtitle: 'Skills make up 70% of your match score.' },
    schema: skillsSchema,
    Fields: SkillsFields,
  },
  preferences: {
    title: 'Job preferences',
    heading: { title: 'What are you looking for?', subtitle: 'You can change any of this later.' },
    schema: preferencesSchema,
    Fields: PreferencesFields,
  },
};
