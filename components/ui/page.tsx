import { useRoute } from '@react-navigation/native';
import { createContext, use, type ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { StyleSheet, useUnistyles } from 'react-native-unistyles';

import { goBack } from '@/lib/common/navigation';

import { IconButton } from './button';
import { Txt } from './txt';

/** True inside the tab navigator, whose bar takes care of the bottom of the screen. */
export const InTabs = createContext(false);

type Props = {
  title: string;
  subtitle?: string;
  /** Icon buttons at the end of the header. */
  actions?: ReactNode;
  /** Stays in view above the keyboard. */
  footer?: ReactNode;
  /** Off for a page whose content is its own scrolling list; pad that with `useListPadding`. */
  scroll?: boolean;
  leave?: 'back' | 'close';
  onLeave?: () => void;
  children: ReactNode;
};

export function Page({
  title,
  subtitle,
  actions,
  footer,
  scroll = true,
  leave = 'back',
  onLeave = goBack,
  children,
}: Props): ReactNode {
  const inTabs = use(InTabs);
  const { name } = useRoute();
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.page} testID={`screen-${name}`}>
      <View style={[styles.column, !inTabs && styles.aboveHomeBar]}>
        <View style={[styles.header, !inTabs && styles.headerWithBack]}>
          {!inTabs && (
            <IconButton
              label={leave === 'back' ? 'Back' : 'Close'}
              icon={leave === 'back' ? 'arrow-back' : 'close'}
              color="text"
              onPress={onLeave}
            />
          )}
          <View style={styles.fill}>
            <Txt kind="page" numberOfLines={2} maxFontSizeMultiplier={1.4}>
              {title}
            </Txt>
            {!!subtitle && <Txt kind="detail">{subtitle}</Txt>}
          </View>
          {actions}
        </View>
        {scroll ? (
          <ScrollView contentContainerStyle={styles.content} keyboardShouldPersistTaps="handled">
            {children}
          </ScrollView>
        ) : (
          <View style={styles.fill}>{children}</View>
        )}
        {!!footer && <View style={[styles.footer, inTabs && styles.aboveMic]}>{footer}</View>}
      </View>
    </KeyboardAvoidingView>
  );
}

/** A page's padding as a plain object, for the content of a virtualised list. */
export function useListPadding(): { paddingHorizontal: number; paddingTop: number; paddingBottom: number } {
  const { space, size } = useUnistyles().theme;
  return { paddingHorizontal: space.page, paddingTop: space.sm, paddingBottom: space.xl + size.micRise };
}

const styles = StyleSheet.create((theme, runtime) => ({
  page: { flex: 1, backgroundColor: theme.colors.page },
  column: {
    flex: 1,
    width: '100%',
    maxWidth: theme.size.column,
    alignSelf: 'center',
    paddingTop: runtime.insets.top + theme.space.xs,
  },
  aboveHomeBar: { paddingBottom: runtime.insets.ime ? 0 : runtime.insets.bottom },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: theme.size.header,
    paddingLeft: theme.space.page,
    paddingRight: theme.space.sm,
  },
  headerWithBack: { paddingLeft: theme.space.sm },
  fill: { flex: 1, minWidth: 0 },
  content: {
    flexGrow: 1,
    gap: theme.space.page,
    paddingHorizontal: theme.space.page,
    paddingTop: theme.space.sm,
    paddingBottom: theme.space.xl + theme.size.micRise,
  },
  footer: { gap: theme.space.sm, paddingHorizontal: theme.space.page, paddingVertical: theme.space.md },
  aboveMic: { paddingBottom: theme.size.micRise + theme.space.sm },
}));
