import { useEffect, type ReactNode } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { hideToast, useToast } from '@/lib/common/toast';

import { Button, IconButton } from './button';
import { Txt } from './txt';

const SHOWN_MS = 4000;
const SHOWN_WITH_ACTION_MS = 8000;

export function ToastHost(): ReactNode {
  const toast = useToast((state) => state.toast);
  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(hideToast, toast.action || toast.tone === 'error' ? SHOWN_WITH_ACTION_MS : SHOWN_MS);
    return () => clearTimeout(timer);
  }, [toast]);
  return (
    <View role="status" pointerEvents="box-none" style={styles.place}>
      {toast && (
        <View style={[styles.toast, toast.tone === 'error' && styles.error]}>
          <Txt kind="label" numberOfLines={8} style={styles.message}>
            {toast.message}
          </Txt>
          {toast.action && <Button look="plain" label={toast.action.label} onPress={toast.action.run} />}
          <IconButton label="Dismiss" icon="close" onPress={hideToast} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create((theme, runtime) => ({
  // Above the mic and any page's footer, and above the keyboard when that is open.
  place: {
    position: 'absolute',
    left: theme.space.md,
    right: theme.space.md,
    bottom:
      Math.max(runtime.insets.bottom, runtime.insets.ime) + theme.size.tabBar + theme.size.micRise + theme.space.sm,
    alignItems: 'center',
  },
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    width: '100%',
    maxWidth: theme.size.column,
    paddingLeft: theme.space.lg,
    borderRadius: theme.radius.card,
    borderWidth: 1,
    borderColor: theme.colors.fieldLine,
    backgroundColor: theme.colors.card,
    boxShadow: theme.shadow.raised,
  },
  error: { borderColor: theme.colors.danger, backgroundColor: theme.colors.dangerTint },
  message: { flex: 1, marginVertical: theme.space.lg },
}));
