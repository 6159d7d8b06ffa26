export type AppendText = (text: string) => void;

export interface FileSharer {
  /** `writeContent` appends in parts, because one write of a long history would freeze the UI. */
  shareCsv(
    fileName: string,
    writeContent: (appendText: AppendText) => Promise<void>,
  ): Promise<void>;
  /** Deletes the copy that `shareCsv` leaves for the receiving app to read. */
  removeSharedFile(fileName: string): void;
}
