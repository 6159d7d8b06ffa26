import type { Selection } from '../src/app/lib/domain';

export interface PickerItem {
  kind: 'app' | 'category' | 'webDomain';
  name: string;
}

export const PICKER_ITEMS: PickerItem[] = [
  { kind: 'app', name: 'Clips' },
  { kind: 'app', name: 'Chatter' },
  { kind: 'app', name: 'Photo Feed' },
  { kind: 'app', name: 'Headlines' },
  { kind: 'app', name: 'Puzzle Rush' },
  { kind: 'app', name: 'Bargains' },
  { kind: 'category', name: 'Games' },
  { kind: 'category', name: 'Social' },
  { kind: 'webDomain', name: 'videos.example' },
];

/** One more app than iOS can shield. */
export const OVER_LIMIT_ITEMS: PickerItem[] = Array.from({ length: 51 }, (_, index) => ({
  kind: 'app',
  name: `App ${index + 1}`,
}));

export function encodeSelection(items: PickerItem[]): Selection {
  const countKind = (kind: PickerItem['kind']): number =>
    items.filter((item) => item.kind === kind).length;
  return {
    selectionData: JSON.stringify(items),
    appCount: countKind('app'),
    categoryCount: countKind('category'),
    webDomainCount: countKind('webDomain'),
  };
}

export function decodeSelection(selectionData: string | null): PickerItem[] {
  return JSON.parse(selectionData ?? '[]') as PickerItem[];
}
