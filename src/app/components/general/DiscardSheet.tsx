import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmationSheet } from '../../../common/ui';
import type { Confirmation } from '../../hooks/useConfirmation';

export function DiscardSheet({ confirmation }: { confirmation: Confirmation }): ReactElement {
  const { t } = useTranslation();
  return (
    <ConfirmationSheet
      {...confirmation.sheetProps}
      icon="pencil-off-outline"
      title={t('common.discardTitle')}
      message={t('common.discardMessage')}
      confirmLabel={t('common.discardConfirm')}
      cancelLabel={t('common.discardCancel')}
    />
  );
}
