import { createStore } from 'zustand/vanilla';

import type { FileSharer, SharedCsvFile } from '../src/app/services/FileSharer';

/** The simulator shows the shared file in place of the system's share sheet. */
export class FakeFileSharer implements FileSharer {
  readonly store = createStore<{ file: SharedCsvFile | null }>(() => ({ file: null }));

  async shareCsv(file: SharedCsvFile): Promise<void> {
    this.store.setState({ file });
  }

  removeSharedFile(): void {
    this.store.setState({ file: null });
  }
}
