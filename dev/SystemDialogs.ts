import { createStore } from 'zustand/vanilla';

import type { PickerItem } from './fakeSelection';
import type { BlockerPermission } from '../src/app/services/Blocker';

export type SystemDialog =
  | { kind: 'permission'; permission: BlockerPermission; answer(isAllowed: boolean): void }
  | { kind: 'picker'; initialItems: PickerItem[]; answer(items: PickerItem[] | null): void };

/** The operating system's prompts. The simulator renders the open one. */
export class SystemDialogs {
  readonly store = createStore<{ dialog: SystemDialog | null }>(() => ({ dialog: null }));

  askPermission(permission: BlockerPermission): Promise<boolean> {
    return this.showDialog((answer) => ({ kind: 'permission', permission, answer }));
  }

  pickItems(initialItems: PickerItem[]): Promise<PickerItem[] | null> {
    return this.showDialog((answer) => ({ kind: 'picker', initialItems, answer }));
  }

  private async showDialog<Answer>(
    createDialog: (answer: (value: Answer) => void) => SystemDialog,
  ): Promise<Answer> {
    const answer = await new Promise<Answer>((resolve) =>
      this.store.setState({ dialog: createDialog(resolve) }),
    );
    this.store.setState({ dialog: null });
    return answer;
  }
}
