import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import type { FileSharer } from '../FileSharer';

export const deviceFileSharer: FileSharer = {
  async shareCsv({ fileName, content }) {
    const file = new File(Paths.cache, fileName);
    file.create({ overwrite: true });
    file.write(content);
    await shareAsync(file.uri, { mimeType: 'text/csv', UTI: 'public.comma-separated-values-text' });
  },
  removeSharedFile(fileName) {
    const file = new File(Paths.cache, fileName);
    if (file.exists) file.delete();
  },
};
