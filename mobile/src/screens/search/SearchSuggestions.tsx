import { Chip, ChipGroup } from '../../components/base/Chip';
import type { IconName } from '../../components/base/Icon';
import { Menu, MenuButton } from '../../components/base/Menu';
import { Section } from '../../components/base/Section';
import { TextButton } from '../../components/base/TextButton';
import { ScrollContent } from '../../components/screen/ScrollContent';
import { useProfile } from '../../data/profile';
import { useRecentSearches } from '../../data/recentSearches';
import { useSkillSuggestions } from '../../data/skills';
import { excludeSkills } from '../../lib/skillInput';

const MAX_SKILL_CHIP_COUNT = 10;

/** `onSearch` receives null to list every job. */
export function SearchSuggestions({ onSearch }: { onSearch: (keyword: string | null) => void }): React.JSX.Element {
  const { keywords: recentKeywords, clearKeywords } = useRecentSearches();
  const ownSkills = useProfile().data?.skills ?? [];
  const popularSkills = excludeSkills(useSkillSuggestions('').data?.items ?? [], ownSkills);

  const renderChips = (keywords: string[], icon?: IconName): React.JSX.Element => (
    <ChipGroup>
      {keywords.slice(0, MAX_SKILL_CHIP_COUNT).map((keyword) => (
        <Chip key={keyword} label={keyword} icon={icon} onPress={() => onSearch(keyword)} />
      ))}
    </ChipGroup>
  );

  return (
    <ScrollContent gap="lg">
      {recentKeywords.length > 0 && (
        <Section
          title="Recent searches"
          accessory={<TextButton label="Clear" aria-label="Clear recent searches" onPress={clearKeywords} />}
        >
          {renderChips(recentKeywords, 'time-outline')}
        </Section>
      )}
      <Section title="Your skills">{renderChips(ownSkills)}</Section>
      {popularSkills.length > 0 && <Section title="In demand">{renderChips(popularSkills, 'trending-up')}</Section>}
      <Menu>
        <MenuButton icon="list" title="Browse all jobs" subtitle="Newest first" onPress={() => onSearch(null)} />
      </Menu>
    </ScrollContent>
  );
}
