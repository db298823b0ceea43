import { useIsFocused } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, Pressable, ScrollView, View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { useQuestion } from '@/lib/common/ask';
import { useToast } from '@/lib/common/toast';

import { IconButton } from './button';
import { Banner } from './notice';
import { Inline } from './stack';
import { Txt } from './txt';

type Props = { title: string; onClose: () => void; footer?: ReactNode; children?: ReactNode };

/** A sheet covers the toasts, so a failure is told inside it. */
function Failure(): ReactNode {
  const toast = useToast((state) => state.toast);
  if (toast?.tone !== 'error') return null;
  return (
    <View style={styles.content}>
      <Banner tone="error" text={toast.message} />
    </View>
  );
}

export function SheetFrame({
  title,
  onClose,
  footer,
  children,
  visible = true,
}: Props & { visible?: boolean }): ReactNode {
  return (
    <Modal
      visible={visible}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={onClose}
      aria-label={title}
    >
      <KeyboardAvoidingView behavior="padding" style={styles.veil}>
        <Pressable aria-hidden tabIndex={-1} style={styles.outside} onPress={onClose} />
        <View style={styles.sheet}>
          <View style={styles.handle} />
          <Inline spread style={styles.header}>
            <Txt kind="section" numberOfLines={2}>
              {title}
            </Txt>
            <IconButton label="Close" icon="close" onPress={onClose} />
          </Inline>
          <ScrollView contentContainerStyle={styles.content} keyboardShouldPersistTaps="handled">
            {children}
          </ScrollView>
          <Failure />
          {!!footer && <View style={styles.content}>{footer}</View>}
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

/**
 * A bottom sheet, open for as long as it is rendered. It steps aside while another screen covers its
 * own, as when the shortcut opens Capture, and for a question, since iOS shows one sheet at a time.
 * So keep its state in the component that renders it.
 */
export function Sheet(props: Props): ReactNode {
  const focused = useIsFocused();
  const asking = useQuestion((state) => !!state.open);
  return <SheetFrame {...props} visible={focused && !asking} />;
}

const styles = StyleSheet.create((theme, runtime) => ({
  veil: { flex: 1, backgroundColor: theme.colors.veil },
  // On the web a new sheet's focus lands here, which must not draw a ring round the page.
  outside: { flex: 1, minHeight: runtime.insets.top + theme.size.touch, _web: { outlineStyle: 'none' } },
  sheet: {
    flexShrink: 1,
    width: '100%',
    maxWidth: theme.size.column,
    alignSelf: 'center',
    paddingBottom: (runtime.insets.ime ? 0 : runtime.insets.bottom) + theme.space.sm,
    borderTopLeftRadius: theme.radius.sheet,
    borderTopRightRadius: theme.radius.sheet,
    backgroundColor: theme.colors.card,
  },
  handle: {
    alignSelf: 'center',
    width: 40,
    height: 4,
    marginTop: theme.space.sm,
    borderRadius: theme.radius.pill,
    backgroundColor: theme.colors.fieldLine,
  },
  header: { paddingLeft: theme.space.page, paddingRight: theme.space.sm },
  content: { gap: theme.space.md, paddingHorizontal: theme.space.page, paddingVertical: theme.space.sm },
}));
