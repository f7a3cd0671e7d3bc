import { StyleSheet } from 'react-native';
import { type DescriptionBlock, parseDescription } from '../../lib/descriptionBlocks';
import { spacing } from '../../theme';
import { AppText } from '../base/AppText';
import { Column, Row } from '../base/Layout';

export function JobDescription({ description }: { description: string }): React.JSX.Element {
  return (
    <Column gap="sm">
      {parseDescription(description).map((block, index) => (
        <Block key={index} {...block} />
      ))}
    </Column>
  );
}

function Block({ kind, text }: DescriptionBlock): React.JSX.Element {
  switch (kind) {
    case 'heading':
      return (
        <AppText role="heading" weight="semiBold" style={styles.heading}>
          {text}
        </AppText>
      );
    case 'bullet':
      return (
        <Row align="flex-start">
          <AppText aria-hidden color="primary">
            •
          </AppText>
          <AppText selectable isFlexible>
            {text}
          </AppText>
        </Row>
      );
    case 'paragraph':
      return <AppText selectable>{text}</AppText>;
  }
}

const styles = StyleSheet.create({ heading: { marginTop: spacing.sm } });
