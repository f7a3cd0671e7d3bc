import { sum } from 'es-toolkit';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { sizes, spacing } from '../../theme';
import { layoutStyles, Row } from './Layout';
import { Tag } from './Tag';

/** Estimates in points, because measuring would render every card twice. If they fall short, the last tag truncates. */
const ESTIMATED_WIDTHS = { character: 6.5, padding: 26, checkmark: 16 };

interface SkillTagsProps {
  matchedSkills?: string[];
  otherSkills: string[];
  /** Shows the tags that fit across a card, and a count of the rest. */
  isSingleLine?: boolean;
}

export function SkillTags({ matchedSkills = [], otherSkills, isSingleLine }: SkillTagsProps): React.JSX.Element {
  const { width, fontScale } = useWindowDimensions();
  const skills = [...matchedSkills, ...otherSkills];
  const tagWidths = skills.map((skill, index) => estimateTagWidth(skill, index < matchedSkills.length, fontScale));
  const countTagWidth = estimateTagWidth(`+${skills.length}`, false, fontScale);
  const visibleCount = isSingleLine
    ? countFittingTags(tagWidths, countTagWidth, width - 2 * (spacing.lg + sizes.cardPadding))
    : skills.length;

  return (
    <Row wraps={!isSingleLine} style={styles.tags}>
      {skills.slice(0, visibleCount).map((skill, index) => {
        const style = (!isSingleLine || index === visibleCount - 1) && layoutStyles.shrinkable;
        return index < matchedSkills.length ? (
          <View key={skill} accessible role="img" aria-label={`${skill}, matched`} style={style}>
            <Tag label={skill} tone="success" icon="checkmark" />
          </View>
        ) : (
          <View key={skill} style={style}>
            <Tag label={skill} />
          </View>
        );
      })}
      {skills.length > visibleCount && (
        <View>
          <Tag label={`+${skills.length - visibleCount}`} />
        </View>
      )}
    </Row>
  );
}

function estimateTagWidth(skill: string, isMatched: boolean, fontScale: number): number {
  const { character, padding, checkmark } = ESTIMATED_WIDTHS;
  return skill.length * character * fontScale + padding + (isMatched ? checkmark : 0);
}

function countFittingTags(tagWidths: number[], countTagWidth: number, availableWidth: number): number {
  if (sum(tagWidths) <= availableWidth) {
    return tagWidths.length;
  }

  const widthBeforeCount = availableWidth - countTagWidth;
  const overflowIndex = tagWidths.findIndex((_width, index) => sum(tagWidths.slice(0, index + 1)) > widthBeforeCount);
  return Math.max(1, overflowIndex);
}

const styles = StyleSheet.create({ tags: { gap: 6 } });
