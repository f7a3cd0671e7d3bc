import type { ForegroundColor } from '../../theme';
import { AppText, Caption } from './AppText';
import { Column } from './Layout';

interface StatProps {
  value: string | number;
  label: string;
  color?: ForegroundColor;
}

export function Stat({ value, label, color }: StatProps): React.JSX.Element {
  return (
    <Column isFlexible>
      <AppText variant="header" color={color}>
        {value.toLocaleString('en-IN')}
      </AppText>
      <Caption>{label}</Caption>
    </Column>
  );
}
