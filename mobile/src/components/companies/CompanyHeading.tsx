import type { PropsWithChildren } from 'react';
import { StyleSheet } from 'react-native';
import type { CompanySummary } from '../../api/generated';
import { AppText } from '../base/AppText';
import { Column, Row } from '../base/Layout';
import { CompanyAvatar } from './CompanyAvatar';
import { PremiumTag } from './PremiumTag';

interface CompanyHeadingProps extends PropsWithChildren {
  company: CompanySummary;
  title: string;
  logoSize: number;
}

/** The top of a company's page or of one of its jobs. `children` go below the title, before the premium tag. */
export function CompanyHeading({ company, title, logoSize, children }: CompanyHeadingProps): React.JSX.Element {
  return (
    <Row gap="md" align="flex-start">
      <CompanyAvatar company={company} size={logoSize} />
      <Column gap="xs" isFlexible style={styles.text}>
        <AppText variant="header" role="heading">
          {title}
        </AppText>
        <Row wraps>
          {children}
          <PremiumTag company={company} />
        </Row>
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({ text: { alignSelf: 'center' } });
