import { knownNames } from '@/lib/capture/known-names';
import { interruptListening } from '@/lib/capture/listening';
import { useKnownNames } from '@/lib/capture/listening-run';
import { useDatabaseStatus, watch } from '@/lib/db';
import { watchShortcut } from '@/lib/shortcut/press';

export function startCaptureServices(): void {
  watchShortcut();
  // Names only sharpen hints and highlights, and the app reports a broken database elsewhere.
  watch(
    knownNames,
    (names) => useKnownNames.setState({ names }),
    () => undefined,
  );
  // The notice about a database that cannot be used covers the screen, and nothing listens out of sight.
  useDatabaseStatus.subscribe(({ status }) => status !== 'open' && status !== 'opening' && interruptListening());
}
