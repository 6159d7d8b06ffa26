import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListGroup, ListRow, SectionLabel, showToast, Spinner } from '../../../common/ui';
import { useManageSubscription } from '../../hooks/premium/useManageSubscription';
import { usePurchase } from '../../hooks/premium/usePurchase';

export function SubscriptionSection(): ReactElement {
  const { t } = useTranslation();
  const manage = useManageSubscription();
  const purchase = usePurchase((result) => {
    if (result === 'cancelled') return;
    if (result === 'premium') showToast({ tone: 'success', title: t('premium.restored') });
    else showToast({ tone: 'warning', ...t(`premium.notices.${result}`, { returnObjects: true }) });
  });

  return (
    <>
      <SectionLabel label={t('premium.subscription')} />
      <ListGroup>
        <ListRow
          compact
          icon="open-in-new"
          tone="warning"
          title={t('premium.manage')}
          onPress={() => manage.run()}
        />
        <ListRow
          compact
          icon="restore"
          title={t('premium.restorePurchases')}
          onPress={purchase.restore}
          trailing={purchase.pendingKind && <Spinner size="small" label={t('common.loading')} />}
        />
      </ListGroup>
    </>
  );
}
