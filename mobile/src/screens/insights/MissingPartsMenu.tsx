import type { ProfilePart } from '../../api/generated';
import type { IconName } from '../../components/base/Icon';
import { Menu, MenuButton } from '../../components/base/Menu';
import { PROFILE_PART_PROMPTS, useOpenProfilePart } from '../profile/profileParts';

const ICONS_BY_PART: Record<ProfilePart, IconName> = {
  photo: 'image',
  resume: 'document-text',
  skills: 'code-slash',
  currentRole: 'briefcase',
  preferredCities: 'location',
};

interface MissingPartsMenuProps {
  completeness: number;
  missingParts: ProfilePart[];
}

export function MissingPartsMenu({ completeness, missingParts }: MissingPartsMenuProps): React.JSX.Element | null {
  const openProfilePart = useOpenProfilePart();
  if (missingParts.length === 0) {
    return null;
  }

  const pointsPerPart = (100 - completeness) / missingParts.length;
  return (
    <Menu>
      {missingParts.map((part) => (
        <MenuButton
          key={part}
          icon={ICONS_BY_PART[part]}
          title={PROFILE_PART_PROMPTS[part]}
          subtitle={`Adds ${pointsPerPart}% to your profile`}
          onPress={() => openProfilePart(part)}
        />
      ))}
    </Menu>
  );
}
