import { type ReactElement, type ReactNode, type Ref, useState } from 'react';
import { ScrollView, View } from 'react-native';
import { KeyboardAvoidingView } from './keyboard-space';
import { DISMISS_KEYBOARD } from './keyboards';
import { Text } from './text';
import { space, themedStyles, TOUCH_TARGET } from './theme';

export interface PageContent {
  children: ReactNode;
  /** Stays at the bottom, above the keyboard. */
  footer?: ReactNode;
  /** False for content that scrolls by itself. It then gets no gutter either. */
  scroll?: boolean;
  scrollRef?: Ref<ScrollView>;
}

interface PageProps extends PageContent {
  header: ReactNode;
  insets: { top: number; bottom: number };
  /** How far below the top of the display the page starts. */
  keyboardOffset?: number;
}

/** The frame that screens and sheets share: header, body and sticky footer. */
export function Page(props: PageProps): ReactElement {
  const styles = useStyles();
  const { header, children, footer, scroll = true, scrollRef, insets, keyboardOffset = 0 } = props;
  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={keyboardOffset - insets.bottom}
      style={styles.page}
    >
      <View style={[styles.fill, { paddingTop: insets.top, paddingBottom: insets.bottom }]}>
        {header}
        {scroll ? (
          <ScrollView
            ref={scrollRef}
            tabIndex={0}
            {...DISMISS_KEYBOARD}
            contentContainerStyle={styles.content}
          >
            {children}
          </ScrollView>
        ) : (
          <View style={styles.fill}>{children}</View>
        )}
        {footer ? <View style={styles.footer}>{footer}</View> : null}
      </View>
    </KeyboardAvoidingView>
  );
}

interface TitleBarProps {
  title: string;
  subtitle?: string;
  leading: ReactNode;
  actions?: ReactNode;
}

/** A round button at the left and a centred title. */
export function TitleBar({ title, subtitle, leading, actions }: TitleBarProps): ReactElement {
  const styles = useStyles();
  // The title is centred while there is room, and gives way to the actions when there is not.
  const [actionsWidth, setActionsWidth] = useState(0);
  return (
    <View style={styles.bar}>
      <View style={styles.side}>{leading}</View>
      <View style={styles.titles}>
        <Text variant="section" level={1} center numberOfLines={2}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="caption" center numberOfLines={1}>
            {subtitle}
          </Text>
        ) : null}
      </View>
      <View style={[styles.side, styles.end, { minWidth: Math.max(TOUCH_TARGET, actionsWidth) }]}>
        <View style={styles.actions} onLayout={(event) => setActionsWidth(event.nativeEvent.layout.width)}>
          {actions}
        </View>
      </View>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  page: { flex: 1, backgroundColor: colors.page },
  fill: { flex: 1 },
  content: { flexGrow: 1, gap: space.lg, padding: space.gutter, paddingTop: space.sm },
  footer: {
    gap: space.sm,
    paddingHorizontal: space.gutter,
    paddingVertical: space.md,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.gutter,
    paddingVertical: 10,
  },
  side: { flexGrow: 1, flexBasis: 0, flexDirection: 'row', minWidth: TOUCH_TARGET },
  end: { justifyContent: 'flex-end' },
  actions: { flexDirection: 'row', gap: space.sm },
  titles: { flexShrink: 1, maxWidth: '66%' },
}));
