import { useState } from 'react';
import { Modal, StyleSheet } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { isOptionSelected, type PickerOption, searchOptions, toggleOption } from '../../lib/options';
import { spacing } from '../../theme';
import { Caption } from '../base/AppText';
import { Button } from '../base/Button';
import { IconButton } from '../base/IconButton';
import { Column, layoutStyles } from '../base/Layout';
import { ActionBar } from '../screen/ActionBar';
import { HeaderBar, HeaderTitle } from '../screen/Header';
import { Screen } from '../screen/Screen';
import { ScrollContent } from '../screen/ScrollContent';
import { EmptyState } from '../states/EmptyState';
import { OptionRow } from './OptionRow';
import { SearchBar } from './SearchBar';

export interface OptionPickerProps<Value> {
  title: string;
  options: PickerOption<Value>[];
  values: Value[];
  /** With 1, choosing an option replaces the value and closes the picker. */
  maxCount: number;
  onChange: (values: Value[]) => void;
  onClose: () => void;
}

/** A full-screen, searchable list. It is a native modal, so it also opens above a sheet. */
export function OptionPicker<Value>({
  title,
  options,
  values,
  maxCount,
  onChange,
  onClose,
}: OptionPickerProps<Value>): React.JSX.Element {
  const [query, setQuery] = useState('');
  const isMotionReduced = useReducedMotion();
  const isSingleChoice = maxCount === 1;
  const visibleOptions = searchOptions(options, query);

  const getNextValues = (option: PickerOption<Value>): Value[] =>
    isSingleChoice ? option.values : toggleOption(values, option);
  const chooseOption = (option: PickerOption<Value>): void => {
    onChange(getNextValues(option));
    if (isSingleChoice) {
      onClose();
    }
  };

  const header = (
    <HeaderBar>
      <IconButton icon="close" label="Close" onPress={onClose} />
      <HeaderTitle title={title} />
      {!isSingleChoice && <Caption style={styles.count}>{`${values.length} of ${maxCount}`}</Caption>}
    </HeaderBar>
  );

  return (
    <Modal
      aria-label={title}
      animationType={isMotionReduced ? 'none' : 'slide'}
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={onClose}
    >
      <Screen header={header}>
        <Column style={layoutStyles.screenInset}>
          <SearchBar placeholder="Search" onSearch={setQuery} />
        </Column>
        <ScrollContent gap="none">
          {visibleOptions.map((option) => (
            <OptionRow
              key={option.label}
              role={isSingleChoice ? 'radio' : 'checkbox'}
              label={option.label}
              isSelected={isOptionSelected(values, option)}
              isDisabled={getNextValues(option).length > maxCount}
              onPress={() => chooseOption(option)}
            />
          ))}
          {visibleOptions.length === 0 && (
            <EmptyState
              icon="search"
              title={`"${query}" is not in our list`}
              message="Check the spelling, or choose the nearest one."
            />
          )}
        </ScrollContent>
        {!isSingleChoice && (
          <ActionBar>
            <Button label="Done" isFlexible onPress={onClose} />
          </ActionBar>
        )}
      </Screen>
    </Modal>
  );
}

const styles = StyleSheet.create({ count: { paddingHorizontal: spacing.md } });
