import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { Button, IconButton } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { IconBadge } from '@/components/ui/icon';
import { Column, Inline } from '@/components/ui/stack';
import { Tap } from '@/components/ui/tap';
import { Txt } from '@/components/ui/txt';
import { useNoticesInPage } from '@/lib/device/notifier-types';
import { answerReminder, dismissReminder } from '@/lib/reminders/replies';

/** In a browser, shows each reminder above the page until it is answered. It covers nothing and takes no focus. */
export function ReminderHost(): ReactNode {
  const [notice, ...others] = useNoticesInPage((page) => page.notices);
  if (!notice) return null;
  const { id, title, body, withButtons } = notice;
  return (
    <View style={styles.strip}>
      <Card role="alert" aria-label="Reminder" style={styles.card}>
        <Inline gap="md">
          <IconBadge name="notifications-active" />
          <Column grow>
            <Tap onPress={() => answerReminder({ id, action: 'open' })}>
              <Txt kind="strong" numberOfLines={2}>
                {title}
              </Txt>
              <Txt kind="detail">{others.length ? `${body} · ${others.length} more after this` : body}</Txt>
            </Tap>
          </Column>
          <IconButton label="Dismiss reminder" icon="close" onPress={() => dismissReminder(id)} />
        </Inline>
        {withButtons && (
          <Inline>
            <Button grow look="neutral" label="Snooze" onPress={() => answerReminder({ id, action: 'snooze' })} />
            <Button grow label="Done" onPress={() => answerReminder({ id, action: 'done' })} />
          </Inline>
        )}
      </Card>
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  strip: { alignItems: 'center', padding: theme.space.sm, backgroundColor: theme.colors.page },
  card: { width: '100%', maxWidth: theme.size.column, padding: theme.space.md, gap: theme.space.sm },
}));
