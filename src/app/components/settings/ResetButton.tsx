import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, ConfirmationSheet } from '../../../common/ui';
import { useResetAllData } from '../../hooks/settings';
import { useConfirmation } from '../../hooks/useConfirmation';
import { useSnapshot } from '../../hooks/useSnapshot';

export function ResetButton(): ReactElement {
  const { t } = useTranslation();
  const reset = useResetAllData();
  const confirmation = useConfirmation(reset.run);
  const balance = useSnapshot((snapshot) => snapshot.bank.balance);

  return (
    <>
      <Button
        label={t('settings.reset')}
        variant="dangerSurface"
        loading={reset.isPending}
        onPress={confirmation.open}
        className="mt-4"
      />
      <ConfirmationSheet
        {...confirmation.sheetProps}
        icon="trash-can-outline"
        title={t('settings.resetTitle')}
        message={t('settings.resetMessage', { count: balance })}
        confirmLabel={t('settings.resetConfirm')}
        cancelLabel={t('settings.resetCancel')}
      />
    </>
  );
}
