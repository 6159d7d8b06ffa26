import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import type { FileSharer } from '../FileSharer';

export const deviceFileSharer: FileSharer = {
  async shareCsv(fileName, writeContent) {
    const file = new File(Paths.cache, fileName);
    file.create({ overwrite: true });
    await writeContent((text) => file.write(text, { append: true }));
    await shareAsync(file.uri, { mimeType: 'text/csv', UTI: 'public.comma-separated-values-text' });
  },
  removeSharedFile(fileName) {
    const file = new File(Paths.cache, fileName);
    if (file.exists) file.delete();
  },
};
