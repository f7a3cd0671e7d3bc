import { StyleSheet, View } from 'react-native';
import { Row } from '../base/Layout';
import { Tag } from '../base/Tag';

interface SkillTagsProps {
  matchedSkills?: string[];
  otherSkills: string[];
  /** Any further skills are shown as a count. */
  maxCount?: number;
}

export function SkillTags({ matchedSkills = [], otherSkills, maxCount = Infinity }: SkillTagsProps): React.JSX.Element {
  const skills = [...matchedSkills, ...otherSkills];
  return (
    <Row wraps style={styles.tags}>
      {skills.slice(0, maxCount).map((skill, index) =>
        index < matchedSkills.length ? (
          <View key={skill} accessible role="img" aria-label={`${skill}, matched`} style={styles.matchedTag}>
            <Tag label={skill} tone="success" icon="checkmark" />
          </View>
        ) : (
          <Tag key={skill} label={skill} />
        ),
      )}
      {skills.length > maxCount && <Tag label={`+${skills.length - maxCount}`} />}
    </Row>
  );
}

const styles = StyleSheet.create({ tags: { flexShrink: 1, gap: 6 }, matchedTag: { maxWidth: '100%' } });
