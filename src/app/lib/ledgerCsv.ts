import { formatISO } from 'date-fns/formatISO';
import { unparse } from 'papaparse';

import type { ChallengeId, LedgerReason } from './domain';
import { BANK_CAP_MINUTES } from './limits';

export const EXPORT_FILE_NAME = 'upfront-history.csv';

// Excel reads a CSV file as UTF-8 only if it starts with a byte order mark.
const BYTE_ORDER_MARK = '\uFEFF';
const LINE_ENDING = '\r\n';
const COLUMN_NAMES = ['time', 'minutes', 'balance', 'reason', 'name'];

export interface ExportedEntry {
  id: number;
  at: number;
  delta: number;
  reason: LedgerReason;
  missionName: string | null;
  challengeId: ChallengeId | null;
}

export interface CsvEntry extends Pick<ExportedEntry, 'at' | 'delta' | 'reason'> {
  balance: number;
  name: string;
}

export function formatCsvHeader(): string {
  return BYTE_ORDER_MARK + unparse([COLUMN_NAMES]) + LINE_ENDING;
}

export function formatCsvEntries(entries: CsvEntry[]): string {
  const rows = entries.map(({ at, delta, balance, reason, name }) => [
    formatISO(at),
    delta,
    // A credit and its trim commit together, so the sum between them was never the balance.
    Math.min(balance, BANK_CAP_MINUTES),
    reason,
    escapeSpreadsheetText(name),
  ]);
  return unparse(rows, { newline: LINE_ENDING }) + LINE_ENDING;
}

/**
 * A spreadsheet evaluates "=1+1" and converts "007" or "3/4", quoted or not. A formula that is one
 * string literal displays the exact text, whereas a leading apostrophe would stay visible.
 */
function escapeSpreadsheetText(text: string): string {
  const staysText = text === '' || (/^\p{L}/u.test(text) && !/\d|^(true|false)$/i.test(text));
  return staysText ? text : `="${text.replaceAll('"', '""')}"`;
}
