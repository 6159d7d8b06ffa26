import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { BlockPickerView } from '../components/blocking/BlockPickerView';
import { DiscardSheet } from '../components/general/DiscardSheet';
import { StackHeader } from '../components/general/headers';
import { useOpenTab } from '../hooks/useAppNavigation';
import { useDiscardGuard, useScreenExit } from '../hooks/useLeaveGuard';
import { useSelectionDraft } from '../hooks/useSelectionDraft';

export function BlockPickerScreen(): ReactElement {
  const { t } = useTranslation();
  const openTab = useOpenTab();
  const exit = useScreenExit();
  const draft = useSelectionDraft(() => exit.leave(() => openTab('Home')));
  const discard = useDiscardGuard(exit, draft.isChanged);

  return (
    <>
      <BlockPickerView header={<StackHeader title={t('blocking.picker.title')} />} draft={draft} />
      <DiscardSheet confirmation={discard} />
    </>
  );
}
