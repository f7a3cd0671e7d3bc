import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useDebouncedCallback } from 'use-debounce';
import { MAX_KEYWORD_LENGTH } from '../../lib/limits';
import { spacing } from '../../theme';
import { IconButton } from '../base/IconButton';
import { TextBox } from './TextBox';

export const TYPING_DEBOUNCE_MS = 200;

interface SearchBarProps {
  placeholder: string;
  initialText?: string;
  autoFocus?: boolean;
  /** Receives the trimmed text once typing pauses. */
  onSearch: (text: string) => void;
  onSubmit?: (text: string) => void;
}

/** Holds the text itself, so that a keystroke renders nothing else. */
export function SearchBar({
  placeholder,
  initialText = '',
  autoFocus,
  onSearch,
  onSubmit,
}: SearchBarProps): React.JSX.Element {
  const [text, setText] = useState(initialText);
  const scheduleSearch = useDebouncedCallback(onSearch, TYPING_DEBOUNCE_MS);

  const changeText = (nextText: string): void => {
    setText(nextText);
    scheduleSearch(nextText.trim());
  };
  const submitText = (): void => {
    scheduleSearch.flush();
    onSubmit?.(text.trim());
  };

  return (
    <TextBox
      isFilled
      icon="search"
      role="searchbox"
      aria-label={placeholder}
      placeholder={placeholder}
      value={text}
      onChangeText={changeText}
      onSubmitEditing={submitText}
      autoFocus={autoFocus}
      autoCapitalize="none"
      autoCorrect={false}
      maxLength={MAX_KEYWORD_LENGTH}
      returnKeyType="search"
      accessory={
        text !== '' && (
          <IconButton
            icon="close-circle"
            label="Clear search"
            color="textSecondary"
            onPress={() => changeText('')}
            style={styles.clearButton}
          />
        )
      }
    />
  );
}

const styles = StyleSheet.create({ clearButton: { marginRight: -spacing.md } });
