import { useEffect, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { Txt } from '@/components/ui/txt';
import { useNetwork } from '@/lib/device/network';

import type { Drawing } from './marks';

type MarksModule = typeof import('./marks');

let loaded: MarksModule | undefined;

// On the web this is a download, which fails offline. `lazy` would keep that failure until a reload.
const loadMarks = (): Promise<MarksModule | null> =>
  import('./marks').then(
    (module) => (loaded = module),
    () => null,
  );

/** A chart's marks. Its labels and figures are ordinary text around it, so they show even when this cannot. */
export function Plot({ height, ...drawing }: Drawing & { height: number }): ReactNode {
  const [module, setModule] = useState<MarksModule | null | undefined>(loaded);
  const [width, setWidth] = useState(0);
  const online = useNetwork((network) => network.online);
  useEffect(() => void loadMarks().then(setModule), [online]);
  return (
    <View aria-hidden style={styles.area(height)} onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}>
      {module && width > 0 && <module.Marks {...drawing} width={width} height={height} />}
      {module === null && (
        <Txt kind="detail" center>
          The chart needs a connection to load.
        </Txt>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  area: (height: number) => ({ height, justifyContent: 'center', overflow: 'hidden', pointerEvents: 'none' }),
});
