import { MAX_SEARCH_LENGTH } from '@campus-market/core/listing-labels';
import { type ReactElement, useRef } from 'react';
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

  function handleClear(): void {
    onType('');
    input.current?.focus();
  }

  return (
    <View style={styles.frame}>
      <TextInput
        ref={input}
        role="searchbox"
        aria-label="Search"
        placeholder={SEARCH_HINT}
        placeholderTextColor={colors.secondary}
        value={text}
        onChangeText={onType}
        onSubmitEditing={onSubmit}
        autoFocus={text === ''}
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="search"
        maxLength={MAX_SEARCH_LENGTH}
        style={[searchBoxStyles.box, styles.input, { paddingRight: text ? TOUCH_TARGET : space.xs }]}
      />
      {text !== '' && (
        <IconButton
          icon="close-circle"
          label="Clear search"
          variant="plain"
          color="secondary"
          onPress={handleClear}
          style={styles.clear}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, flexDirection: 'row', alignItems: 'center' },
  input: { minWidth: 0, color: colors.ink, fontSize: 16 },
  clear: { position: 'absolute', right: 0 },
});
