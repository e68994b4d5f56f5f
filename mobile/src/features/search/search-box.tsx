import { MAX_SEARCH_LENGTH } from '@campus-market/core/listing-labels';
import { type ReactElement, useRef, useState } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import { SEARCH_HINT, searchBoxStyles } from '@/features/feed/search-box-styles';
import { IconButton } from '@/ui/icon-button';
import { colors, space, TOUCH_TARGET } from '@/ui/theme';

interface SearchBoxProps {
  text: string;
  onType: (text: string) => void;
  onSubmit: () => void;
}

export function SearchBox({ text, onType, onSubmit }: SearchBoxProps): ReactElement {
  const input = useRef<TextInput>(null);
  const [focused, setFocused] = useState(false);

  function handleClear(): void {
    onType('');
    input.current?.focus();
  }

  return (
    <View style={[searchBoxStyles.box, focused && styles.focused]}>
      <TextInput
        ref={input}
        role="searchbox"
        aria-label="Search"
        placeholder={SEARCH_HINT}
        placeholderTextColor={colors.secondary}
        value={text}
        onChangeText={onType}
        onSubmitEditing={onSubmit}
        onFocus={() => setFocused(true)}
        onBlur={() => setFocused(false)}
        autoFocus={text === ''}
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="search"
        maxLength={MAX_SEARCH_LENGTH}
        style={styles.input}
      />
      {text !== '' && (
        <IconButton
          icon="close-circle"
          label="Clear search"
          variant="plain"
          color="secondary"
          onPress={handleClear}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  // The box shows the focus, in place of the input inside it.
  focused: {
    borderColor: colors.accent,
    outlineColor: colors.accent,
    outlineStyle: 'solid',
    outlineWidth: 1,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: TOUCH_TARGET,
    marginRight: -space.xs,
    color: colors.ink,
    fontSize: 16,
    outlineWidth: 0,
  },
});
