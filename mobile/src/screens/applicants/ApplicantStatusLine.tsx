import type { StyleProp, ViewStyle } from 'react-native';
import type { Applicant } from '../../api/generated';
import { Caption } from '../../components/base/AppText';
import { Row } from '../../components/base/Layout';
import { Tag } from '../../components/base/Tag';
import { formatAge } from '../../lib/dates';
import { APPLICANT_STATUS_TAGS } from './applicantLabels';

interface ApplicantStatusLineProps {
  applicant: Applicant;
  style?: StyleProp<ViewStyle>;
}

export function ApplicantStatusLine({ applicant, style }: ApplicantStatusLineProps): React.JSX.Element {
  return (
    <Row wraps style={style}>
      <Tag {...APPLICANT_STATUS_TAGS[applicant.status]} isPill />
      <Caption>{`Applied ${formatAge(applicant.createdAt)}`}</Caption>
    </Row>
  );
}
