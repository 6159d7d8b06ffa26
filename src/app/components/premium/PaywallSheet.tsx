import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { PaywallHeader } from './PaywallHeader';
import { PaywallOffer } from './PaywallOffer';
import { Button, EmptyState, IconButton, Sheet, Text, useAnnouncement } from '../../../common/ui';
import type { PaywallReason } from '../../hooks/premium/useOpenPaywall';
import { usePlans } from '../../hooks/premium/usePlans';
import { usePurchase, type PurchaseProblem } from '../../hooks/premium/usePurchase';
import { useSnapshot } from '../../hooks/useSnapshot';
import type { LegalDocument } from '../../routes';
import { LegalSections } from '../general/LegalSections';

const SUCCESS_DISPLAY_MS = 2000;

function PaywallSuccess({ onContinue }: { onContinue: () => void }): ReactElement {
  const { t } = useTranslation();
  useAnnouncement(t('premium.successTitle'));
  return (
    <EmptyState
      icon="crown"
      tone="warning"
      title={t('premium.successTitle')}
      message={t('premium.successMessage')}
    >
      <Button label={t('premium.continue')} onPress={onContinue} />
    </EmptyState>
  );
}

// The documents open inside the sheet, because a screen would be pushed beneath it.
function PaywallDocument({
  document,
  onBack,
}: {
  document: LegalDocument;
  onBack: () => void;
}): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <View className="mb-3 flex-row items-center gap-3">
        <IconButton icon="chevron-left" label={t('common.back')} onPress={onBack} />
        <Text heading preset="heading">
          {t(`legal.${document}.title`)}
        </Text>
      </View>
      <LegalSections document={document} />
    </>
  );
}

interface PaywallSheetProps {
  reason: PaywallReason;
  onHidden: (isPremium: boolean) => void;
}

export function PaywallSheet({ reason, onHidden }: PaywallSheetProps): ReactElement {
  const { t } = useTranslation();
  const isPremium = useSnapshot((snapshot) => snapshot.isPremium);
  const [isVisible, setIsVisible] = useState(true);
  const [document, setDocument] = useState<LegalDocument | null>(null);
  const hasPendingReceipt = useSnapshot((snapshot) => snapshot.hasPendingReceipt);
  const [problem, setProblem] = useState<PurchaseProblem | null>(
    hasPendingReceipt ? 'unconfirmed' : null,
  );
  const plans = usePlans();
  const purchase = usePurchase((result) =>
    setProblem(result === 'premium' || result === 'cancelled' ? null : result),
  );
  const close = (): void => setIsVisible(false);

  useEffect(() => {
    if (!isPremium) return undefined;
    const timeoutId = setTimeout(() => setIsVisible(false), SUCCESS_DISPLAY_MS);
    return () => clearTimeout(timeoutId);
  }, [isPremium]);

  function renderBody(): ReactElement {
    if (isPremium) return <PaywallSuccess onContinue={close} />;
    if (document) return <PaywallDocument document={document} onBack={() => setDocument(null)} />;
    return (
      <PaywallOffer
        plans={plans}
        purchase={purchase}
        problem={problem}
        onOpenDocument={setDocument}
      />
    );
  }

  const isBusy = purchase.pendingKind !== null;
  return (
    <Sheet
      visible={isVisible}
      label={t('premium.name')}
      onClose={close}
      onHidden={() => onHidden(isPremium)}
      contentKey={document ?? 'offer'}
      onBack={document ? () => setDocument(null) : undefined}
      dismissible={!isBusy}
      header={
        !isPremium && !document && <PaywallHeader reason={reason} isBusy={isBusy} onClose={close} />
      }
    >
      {renderBody()}
    </Sheet>
  );
}
