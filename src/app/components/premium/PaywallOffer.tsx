import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { PlanOptions } from './PlanOptions';
import { Banner, Button, IconTile, Spinner, Text, Touchable } from '../../../common/ui';
import type { PlansState } from '../../hooks/premium/usePlans';
import type { Purchase, PurchaseProblem } from '../../hooks/premium/usePurchase';
import type { LegalDocument } from '../../routes';

const BENEFITS = [
  { key: 'missions', icon: 'infinity', tone: 'brand' },
  { key: 'templates', icon: 'view-grid-plus', tone: 'reset' },
  { key: 'challenges', icon: 'trophy', tone: 'movement' },
] as const;

const NOTICE_TONES = {
  failed: 'danger',
  rejected: 'danger',
  restoreFailed: 'danger',
  plansFailed: 'danger',
  unavailable: 'warning',
  offline: 'warning',
  nothingToRestore: 'info',
  unconfirmed: 'info',
} as const;

interface PaywallOfferProps {
  plans: PlansState;
  purchase: Purchase;
  problem: PurchaseProblem | null;
  onOpenDocument: (document: LegalDocument) => void;
}

function Notice({ kind }: { kind: keyof typeof NOTICE_TONES }): ReactElement {
  const { t } = useTranslation();
  return (
    <Banner tone={NOTICE_TONES[kind]} {...t(`premium.notices.${kind}`, { returnObjects: true })} />
  );
}

function PurchaseControls({
  plans,
  purchase,
  problem,
}: Omit<PaywallOfferProps, 'onOpenDocument'>): ReactElement {
  const { t } = useTranslation();
  const [chosenPlanId, setChosenPlanId] = useState<string>();
  const { pendingKind } = purchase;

  // The store has charged already, so Buy is withheld and Retry resubmits the same purchase.
  if (problem === 'unconfirmed') {
    return (
      <>
        <Notice kind={problem} />
        <Button
          label={t('common.retry')}
          loading={pendingKind !== null}
          onPress={purchase.resubmit}
        />
      </>
    );
  }
  if (plans.status === 'loading')
    return <Spinner label={t('premium.loadingPlans')} className="h-[234px]" />;
  if (plans.status !== 'ready') {
    return (
      <>
        <Notice kind={plans.status} />
        {'retry' in plans && (
          <Button label={t('common.retry')} variant="tinted" onPress={plans.retry} />
        )}
      </>
    );
  }

  const planId = chosenPlanId ?? plans.plans[0]?.id;
  return (
    <>
      {problem && <Notice kind={problem} />}
      <PlanOptions
        plans={plans.plans}
        selectedId={planId}
        disabled={pendingKind !== null}
        onSelect={setChosenPlanId}
      />
      <Button
        label={t('premium.buy')}
        loading={pendingKind === 'buy'}
        disabled={pendingKind === 'restore'}
        onPress={() => planId && purchase.buy(planId)}
      />
      <Button
        loading={pendingKind === 'restore'}
        disabled={pendingKind === 'buy'}
        onPress={purchase.restore}
        label={t('premium.restore')}
        variant="text"
        className="-my-2"
      />
    </>
  );
}

export function PaywallOffer({ onOpenDocument, ...controlProps }: PaywallOfferProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View className="gap-3.5">
      <View className="mb-1 gap-2.5 px-1.5">
        {BENEFITS.map(({ key, icon, tone }) => (
          <View key={key} className="flex-row items-center gap-3">
            <IconTile icon={icon} tone={tone} size="small" />
            <Text weight="medium" className="flex-1">
              {t(`premium.benefits.${key}`)}
            </Text>
          </View>
        ))}
      </View>
      <PurchaseControls {...controlProps} />
      <View className="-mb-3 items-center">
        <Text preset="footnote" color="muted" className="text-center">
          {t('premium.renewal')}
        </Text>
        <View className="-mt-1.5 flex-row">
          {(['terms', 'privacy'] as const).map((document) => (
            <Touchable
              key={document}
              role="link"
              onPress={() => onOpenDocument(document)}
              className="min-h-11 justify-center px-2.5"
            >
              <Text preset="footnote" color="muted" className="underline">
                {t(`legal.${document}.title`)}
              </Text>
            </Touchable>
          ))}
        </View>
      </View>
    </View>
  );
}
