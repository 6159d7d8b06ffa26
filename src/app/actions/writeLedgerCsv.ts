import type { Runtime } from './createRuntime';
import { listExportedEntries } from '../db/ledgerExport';
import { formatCsvEntries, formatCsvHeader, type CsvEntry } from '../lib/ledgerCsv';
import type { AppendText } from '../services/FileSharer';

const EXPORT_PAGE_SIZE = 250;

/** Each page is a separate task, so that rendering and other actions run between pages. */
export async function writeLedgerCsv(
  { runTask }: Pick<Runtime, 'runTask'>,
  appendText: AppendText,
): Promise<void> {
  appendText(formatCsvHeader());
  let lastEntryId = 0;
  let balance = 0;

  for (;;) {
    const entries = await runTask(async ({ db, t }) => {
      const rows = await listExportedEntries(db, { after: lastEntryId, limit: EXPORT_PAGE_SIZE });
      return rows.map((row) => ({
        ...row,
        name: row.challengeId ? t(`challenges.titles.${row.challengeId}`) : (row.missionName ?? ''),
      }));
    });
    if (entries.length === 0) return;

    const csvEntries: CsvEntry[] = [];
    for (const entry of entries) {
      balance += entry.delta;
      lastEntryId = entry.id;
      csvEntries.push({ ...entry, balance });
    }
    appendText(formatCsvEntries(csvEntries));
  }
}
