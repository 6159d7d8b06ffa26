import { useState } from 'react';

export interface Confirmation {
  open: () => void;
  sheetProps: {
    visible: boolean;
    onConfirm: () => void;
    onCancel: () => void;
    onHidden: () => void;
  };
}

/**
 * Calls `onConfirmed` after the sheet has closed. iOS cannot navigate or present another modal
 * beneath an open one, and a failure's toast would be hidden by it.
 */
export function useConfirmation(onConfirmed: () => void): Confirmation {
  const [state, setState] = useState<'closed' | 'open' | 'confirmed'>('closed');

  return {
    open: () => setState('open'),
    sheetProps: {
      visible: state === 'open',
      onConfirm: () => setState('confirmed'),
      onCancel: () => setState('closed'),
      onHidden() {
        if (state !== 'confirmed') return;
        setState('closed');
        onConfirmed();
      },
    },
  };
}
