const BULLET_PATTERN = /^(•\s*|[-*]\s+)/;
const MAX_HEADING_LENGTH = 40;

export interface DescriptionBlock {
  kind: 'heading' | 'bullet' | 'paragraph';
  text: string;
}

/** Gives one block for each line of plain text. A short line that introduces a list is its heading. */
export function parseDescription(description: string): DescriptionBlock[] {
  const lines = description.split('\n').map((line) => line.trim());
  return lines
    .map((line, index): DescriptionBlock => {
      if (BULLET_PATTERN.test(line)) {
        return { kind: 'bullet', text: line.replace(BULLET_PATTERN, '') };
      }
      const isHeading =
        line.length <= MAX_HEADING_LENGTH && !line.endsWith('.') && BULLET_PATTERN.test(lines[index + 1] ?? '');
      return { kind: isHeading ? 'heading' : 'paragraph', text: line };
    })
    .filter(({ text }) => text !== '');
}
