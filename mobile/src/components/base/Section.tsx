import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { spacing } from '../../theme';
import { AppText } from './AppText';
import { Column, Row } from './Layout';

interface SectionProps extends PropsWithChildren {
  title: string;
  /** A count or an action at the end of the title's line. */
  accessory?: ReactNode;
}

export function Section({ title, accessory, children }: SectionProps): React.JSX.Element {
  return (
    <Column gap="md" style={styles.section}>
      <Row>
        <AppText variant="title" role="heading" isFlexible>
          {title}
        </AppText>
        {accessory}
      </Row>
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({ section: { marginTop: spacing.xs } });
