import { StyleSheet, View } from 'react-native';
import { IconButton } from '../../components/base/IconButton';
import { TextButton } from '../../components/base/TextButton';
import { HeaderBar, HeaderTitle } from '../../components/screen/Header';
import { useAndroidBack } from '../../hooks/useAndroidBack';
import { MAX_BULK_CHANGE_COUNT } from '../../lib/limits';
import { spacing } from '../../theme';
import type { ApplicantSelection } from './useApplicantSelection';

interface SelectionHeaderProps {
  title: string;
  selection: ApplicantSelection;
  hasNextPage: boolean;
}

export function SelectionHeader({ title, selection, hasNextPage }: SelectionHeaderProps): React.JSX.Element {
  const { selectedApplicants, selectableCount, selectAll, clearSelection } = selection;
  const maxCount = Math.min(selectableCount, MAX_BULK_CHANGE_COUNT);
  const coversWholeList = !hasNextPage && maxCount === selectableCount;
  useAndroidBack(clearSelection);

  return (
    <HeaderBar>
      <IconButton icon="close" label="Clear selection" onPress={clearSelection} />
      <HeaderTitle title={title} />
      <View style={styles.action}>
        <TextButton
          label={coversWholeList ? 'Select all' : `Select first ${maxCount}`}
          disabled={selectedApplicants.length === maxCount}
          onPress={selectAll}
        />
      </View>
    </HeaderBar>
  );
}

const styles = StyleSheet.create({ action: { padding: spacing.md } });
