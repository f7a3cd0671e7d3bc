import { AppText } from './AppText';
import { Column } from './Layout';

/** The large heading of a screen that has no title bar. */
export function PageHeading({ title, subtitle }: { title: string; subtitle: string }): React.JSX.Element {
  return (
    <Column gap="xs">
      <AppText variant="display" role="heading">
        {title}
      </AppText>
      <AppText color="textSecondary">{subtitle}</AppText>
    </Column>
  );
}
