import { MAX_SEARCH_LENGTH } from '@campus-market/core/listing-labels';
import { type ReactElement, useRef } from 'react';
import { TextInput, View } from 'react-native';
import { SEARCH_HINT, useSearchBoxStyles } from '@/features/feed/search-box-styles';
import { IconButton } from '@/ui/icon-button';
import { space, themedStyles, TOUCH_TARGET, useColors } from '@/ui/theme';

interface SearchBoxProps {
  text: string;
  onType: (text: string) => void;
  onSubmit: () => void;
}

export function SearchBox({ text, onType, onSubmit }: SearchBoxProps): ReactElement {
  const colors = useColors();
  const searchBoxStyles = useSearchBoxStyles();
  const styles = useStyles();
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

const useStyles = themedStyles((colors) => ({
  frame: { flex: 1, flexDirection: 'row', alignItems: 'center' },
  input: { minWidth: 0, color: colors.ink, fontSize: 16 },
  clear: { position: 'absolute', right: 0 },
}));
