import type { ChatErrorCode } from '@campus-market/core/chat';
import { chatRefusal } from '@campus-market/core/chat-rules';
import type { ReactElement } from 'react';
import { Platform, StyleSheet, TextInput, type TextInputKeyPressEvent, View } from 'react-native';
import { useOnline } from '@/platform/online';
import { Banner } from '@/ui/banner';
import { useInputStyles } from '@/ui/field';
import { IconButton } from '@/ui/icon-button';
import { Text } from '@/ui/text';
import { space, TOUCH_TARGET, useColors } from '@/ui/theme';

const TALLEST_INPUT = 120;
/** Safari ends a Chinese or Japanese word before it reports the Enter that confirmed it, under this key code. */
const CONFIRMS_A_WORD = 229;

interface ComposerProps {
  draft: string;
  problem: ChatErrorCode | null;
  reconnecting: boolean;
  onEdit: (draft: string) => void;
  onSend: () => void;
  onFocus: () => void;
}

export function Composer({
  draft,
  problem,
  reconnecting,
  onEdit,
  onSend,
  onFocus,
}: ComposerProps): ReactElement {
  const colors = useColors();
  const inputStyles = useInputStyles();
  const online = useOnline();
  const canSend = online && draft.trim() !== '';

  /** In a browser Enter sends, as in other chats there, and Shift+Enter starts a line. */
  function sendOnEnter(event: TextInputKeyPressEvent): void {
    const { key, keyCode, shiftKey, isComposing } = event.nativeEvent as Partial<KeyboardEvent>;
    if (key !== 'Enter' || shiftKey || isComposing || keyCode === CONFIRMS_A_WORD) return;
    event.preventDefault();
    if (canSend) onSend();
  }

  return (
    <>
      {problem && <Banner tone="danger" message={chatRefusal(problem, draft)} />}
      {reconnecting && (
        <Text role="status" variant="caption" center>
          Reconnecting…
        </Text>
      )}
      <View style={styles.row}>
        <View style={styles.field}>
          {/* An unseen copy of the draft gives the field its height, on phones and in browsers alike. */}
          <Text aria-hidden style={[inputStyles.box, styles.text, styles.sizer]}>
            {draft}
            {'\u200b'}
          </Text>
          <TextInput
            aria-label="Message"
            placeholder={online ? 'Message' : 'Offline. Your draft is kept.'}
            placeholderTextColor={colors.secondary}
            multiline
            value={draft}
            onChangeText={onEdit}
            onFocus={onFocus}
            onKeyPress={Platform.OS === 'web' ? sendOnEnter : undefined}
            style={[inputStyles.box, styles.text, StyleSheet.absoluteFill, problem && inputStyles.invalid]}
          />
        </View>
        <IconButton icon="arrow-up" label="Send" variant="ink" disabled={!canSend} onPress={onSend} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-end', gap: space.sm },
  field: { flex: 1 },
  text: {
    minHeight: TOUCH_TARGET,
    maxHeight: TALLEST_INPUT,
    paddingTop: 10,
    paddingBottom: 10,
    borderRadius: TOUCH_TARGET / 2,
    lineHeight: 22,
  },
  sizer: { opacity: 0, overflow: 'hidden' },
});
