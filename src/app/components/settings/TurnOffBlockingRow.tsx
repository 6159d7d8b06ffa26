import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmationSheet, ListRow } from '../../../common/ui';
import { useTurnOffBlocking } from '../../hooks/blockingSetup';
import { useConfirmation } from '../../hooks/useConfirmation';

export function TurnOffBlockingRow(): ReactElement {
  const { t } = useTranslation();
  const confirmation = useConfirmation(useTurnOffBlocking().run);

  return (
    <>
      <ListRow
        compact
        icon="shield-off"
        tone="warning"
        title={t('settings.turnOff')}
        onPress={confirmation.open}
      />
      <ConfirmationSheet
        {...confirmation.sheetProps}
        icon="shield-off"
        tone="warning"
        title={t('settings.turnOffTitle')}
        message={t('settings.turnOffMessage')}
        confirmLabel={t('settings.turnOffConfirm')}
        cancelLabel={t('settings.turnOffCancel')}
      />
    </>
  );
}
