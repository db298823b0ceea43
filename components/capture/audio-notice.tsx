import type { ReactNode } from 'react';
import { Platform } from 'react-native';

import { Button } from '@/components/ui/button';
import { Txt } from '@/components/ui/txt';
import { showToast } from '@/lib/common/toast';
import { useNetwork } from '@/lib/device/network';
import { speechSetup, type Engine } from '@/lib/device/speech-setup';

export const AUDIO_MAY_LEAVE = Platform.select({
  ios: 'Your iPhone may send the audio to Apple.',
  android: 'Your phone may send the audio to Google or its maker.',
  default: 'Your browser may send audio to its maker.',
});

function downloadModel(lang: string): void {
  speechSetup.downloadModel(lang).then(
    (ready) => showToast({ message: ready ? 'Speech now works offline.' : 'Your phone will fetch the speech model.' }),
    () => showToast({ message: 'The speech model could not be fetched. Try again later.', tone: 'error' }),
  );
}

/** Says where the audio goes, and offers Android's offline model. */
export function AudioNotice({ engine }: { engine?: Engine }): ReactNode {
  const online = useNetwork((network) => network.online);
  // iOS gives no promise, even where it says that it can.
  const local =
    Platform.OS === 'ios' ? 'On this iPhone if it can; otherwise sent to Apple.' : 'Audio stays on this phone.';
  return (
    <>
      <Txt kind="detail" center>
        {engine?.onDevice === 'yes' ? local : AUDIO_MAY_LEAVE}
      </Txt>
      {engine?.canDownloadModel && online && (
        <Button look="plain" icon="download" label="Get offline speech" onPress={() => downloadModel(engine.lang)} />
      )}
    </>
  );
}
