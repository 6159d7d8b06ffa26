export interface SharedCsvFile {
  fileName: string;
  content: string;
}

export interface FileSharer {
  shareCsv(file: SharedCsvFile): Promise<void>;
  /** Deletes the copy that `shareCsv` leaves for the receiving app to read. */
  removeSharedFile(fileName: string): void;
}
