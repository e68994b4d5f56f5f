import { type ReactElement, type ReactNode, useState } from 'react';
import { Modal, Platform, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from './icon-button';
import { Page, type PageContent, TitleBar } from './page';
import { SheetShown } from './sheet-shown';
import { COLUMN_WIDTH, radius, space, themedStyles } from './theme';
import { ToastHost } from './toast';

// iOS draws a page sheet by itself. Elsewhere we draw its outline over a scrim.
const NATIVE_SHEET = Platform.OS === 'ios';

interface SheetProps extends PageContent {
  visible: boolean;
  title: string;
  onClose: () => void;
  actions?: ReactNode;
}

export function Sheet({ visible, title, onClose, actions, ...content }: SheetProps): ReactElement {
  const styles = useStyles();
  const { top, bottom } = useSafeAreaInsets();
  const display = useWindowDimensions();
  const [height, setHeight] = useState(display.height);
  const [shown, setShown] = useState(false);
  if (shown && !visible) setShown(false);
  return (
    <Modal
      aria-label={title}
      visible={visible}
      onShow={() => setShown(true)}
      onRequestClose={onClose}
      animationType={Platform.OS === 'web' ? 'fade' : 'slide'}
      presentationStyle={NATIVE_SHEET ? 'pageSheet' : 'overFullScreen'}
      transparent={!NATIVE_SHEET}
    >
      <View style={[styles.backdrop, !NATIVE_SHEET && [styles.scrim, { paddingTop: top + space.xxl }]]}>
        <View style={styles.sheet} onLayout={(event) => setHeight(event.nativeEvent.layout.height)}>
          <SheetShown value={Platform.OS === 'web' ? null : shown}>
            <Page
              {...content}
              insets={{ top: space.sm, bottom }}
              keyboardOffset={display.height - height}
              header={
                <TitleBar
                  title={title}
                  actions={actions}
                  leading={<IconButton icon="close" label="Close" onPress={onClose} />}
                />
              }
            />
          </SheetShown>
          <ToastHost />
        </View>
      </View>
    </Modal>
  );
}

const useStyles = themedStyles((colors) => ({
  backdrop: { flex: 1, alignItems: 'center', justifyContent: 'flex-end' },
  scrim: { backgroundColor: colors.scrim },
  sheet: {
    // A browser can size it to what it holds.
    ...Platform.select({ web: { flexShrink: 1 }, default: { flex: 1 } }),
    width: '100%',
    maxWidth: COLUMN_WIDTH,
    overflow: 'hidden',
    // A scrim alone does not set a dark sheet off from a dark page.
    boxShadow: `0 0 0 1px ${colors.border}`,
    borderTopLeftRadius: radius.chip,
    borderTopRightRadius: radius.chip,
  },
}));
