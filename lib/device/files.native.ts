import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

import type { Files } from './files';

const sharedFolder = (): Directory => new Directory(Paths.cache, 'exports');

export const files: Files = {
  async share(name, text) {
    sharedFolder().create({ idempotent: true });
    const file = new File(sharedFolder(), name);
    file.write(text);
    await shareAsync(file.uri, { mimeType: 'application/json', UTI: 'public.json' });
  },
  // Any type, since mail and cloud apps often label JSON as something else.
  async pick() {
    const { result } = await File.pickFileAsync({ mimeTypes: '*/*' });
    // iOS hands over a copy, which must go when the exports do. On Android this is the user's own file.
    if (result && Platform.OS === 'ios') {
      sharedFolder().create({ idempotent: true });
      await result.move(new File(sharedFolder(), 'picked.json'), { overwrite: true });
    }
    return result ?? undefined;
  },
  clearShared() {
    if (sharedFolder().exists) sharedFolder().delete();
  },
};
