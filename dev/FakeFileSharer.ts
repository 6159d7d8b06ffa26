import { createStore } from 'zustand/vanilla';

import type { AppendText, FileSharer } from '../src/app/services/FileSharer';

interface SharedCsvFile {
  fileName: string;
  content: string;
}

/** The simulator shows the shared file in place of the system's share sheet. */
export class FakeFileSharer implements FileSharer {
  readonly store = createStore<{ file: SharedCsvFile | null }>(() => ({ file: null }));

  async shareCsv(
    fileName: string,
    writeContent: (appendText: AppendText) => Promise<void>,
  ): Promise<void> {
    let content = '';
    await writeContent((text) => (content += text));
    this.store.setState({ file: { fileName, content } });
  }

  removeSharedFile(): void {
    this.store.setState({ file: null });
  }
}
