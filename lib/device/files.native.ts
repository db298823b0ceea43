import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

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
  pick: async () => (await File.pickFileAsync({ mimeTypes: '*/*' })).result ?? undefined,
  clearShared() {
    if (sharedFolder().exists) sharedFolder().delete();
  },
};
