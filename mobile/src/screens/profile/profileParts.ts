import { useNavigation } from '@react-navigation/native';
import type { ProfilePart } from '../../api/generated';
import type { ProfileSectionName } from '../../navigation/routes';

export const PROFILE_PART_PROMPTS: Record<ProfilePart, string> = {
  photo: 'Add a photo',
  resume: 'Add a résumé',
  skills: 'List 5 skills',
  currentRole: 'Add your role',
  preferredCities: 'Add locations',
};

const SECTIONS_BY_PART: Record<Exclude<ProfilePart, 'resume'>, ProfileSectionName> = {
  photo: 'basics',
  skills: 'skills',
  currentRole: 'experience',
  preferredCities: 'preferences',
};

/** Returns a function that opens the editor of a part of the profile. */
export function useOpenProfilePart(): (part: ProfilePart) => void {
  const navigation = useNavigation();
  return (part) =>
    part === 'resume'
      ? navigation.navigate('Resume')
      : navigation.navigate('ProfileEditor', { section: SECTIONS_BY_PART[part] });
}
