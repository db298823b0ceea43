import { Fragment, useRef, type ReactNode } from 'react';
import { ScrollView, Text } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { Column } from '@/components/ui/stack';
import { Txt } from '@/components/ui/txt';
import type { Draft } from '@/lib/capture/drafts';

import { useHighlights } from './use-highlights';

/** The words as they are spoken, with what the grammar understood lit up. It keeps the latest line in view. */
export function LiveTranscript({ draft, ready }: { draft: Draft; ready: boolean }): ReactNode {
  const scroller = useRef<ScrollView>(null);
  const highlights = useHighlights(draft);
  const { transcript } = draft;
  return (
    <ScrollView
      ref={scroller}
      tabIndex={0}
      contentContainerStyle={styles.content}
      onContentSizeChange={() => transcript && scroller.current?.scrollToEnd()}
    >
      {transcript ? (
        <Txt kind="transcript" center testID="transcript">
          {highlights.map(({ kind, start, end }, index) => (
            <Fragment key={start}>
              {transcript.slice(highlights[index - 1]?.end ?? 0, start)}
              <Text testID={`highlight-${kind}`} style={styles.lit}>
                {transcript.slice(start, end)}
              </Text>
            </Fragment>
          ))}
          {transcript.slice(highlights.at(-1)?.end ?? 0)}
        </Txt>
      ) : (
        <Column gap="sm">
          <Txt kind="transcript" center aria-live="polite">
            {ready ? 'Listening…' : 'Starting the microphone…'}
          </Txt>
          <Txt color="textSoft" center>
            A task, an expense, how you feel, or all of them in one breath.
          </Txt>
        </Column>
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create((theme) => ({
  content: { flexGrow: 1, justifyContent: 'center', padding: theme.space.xl },
  lit: {
    fontFamily: theme.fonts.semibold,
    color: theme.colors.accentText,
    backgroundColor: theme.colors.accentTint,
    borderRadius: theme.space.sm,
    _web: { paddingHorizontal: theme.space.xs, boxDecorationBreak: 'clone' },
  },
}));
