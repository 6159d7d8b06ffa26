import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AccessIntro } from './AccessIntro';
import { Button, ListGroup, ListRow, Screen, Text } from '../../../common/ui';
import { useBlockerCapabilities, useRequestAccess } from '../../hooks/blockingSetup';
import { useMissingPermissions } from '../../hooks/queries';
import { useSnapshot } from '../../hooks/useSnapshot';

const USAGE_ACCESS_STEPS = [
  { permission: 'usageAccess', icon: 'chart-timeline-variant' },
  { permission: 'overlay', icon: 'layers' },
] as const;

interface AuthorizationViewProps {
  header?: ReactNode;
  onApproved: () => void;
  onSkip: () => void;
}

function ScreenTimeExplainer(): ReactElement {
  const { t } = useTranslation();
  const isUnavailable = useSnapshot(
    (snapshot) => snapshot.settings.blockerFailure === 'unavailable',
  );
  return (
    <>
      <AccessIntro
        icon="shield-off"
        tone="warning"
        title={t('blocking.off')}
        message={t(isUnavailable ? 'blocking.causes.unavailable' : 'blocking.explainer.message')}
      />
      <ListGroup>
        <ListRow compact icon="check" tone="success" title={t('blocking.explainer.missions')} />
        <ListRow compact icon="check" tone="success" title={t('blocking.explainer.stats')} />
        <ListRow compact icon="close" tone="warning" title={t('blocking.explainer.apps')} />
      </ListGroup>
    </>
  );
}

function UsageAccessDisclosure({
  missingPermissions,
}: {
  missingPermissions?: string[];
}): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <AccessIntro
        icon="shield-lock"
        tone="brand"
        title={t('blocking.disclosure.title')}
        message={t('blocking.disclosure.message')}
      />
      <ListGroup>
        {USAGE_ACCESS_STEPS.map(({ permission, icon }, index) => {
          const isAllowed = missingPermissions?.includes(permission) === false;
          const title = t(`blocking.disclosure.${permission}.title`);
          return (
            <ListRow
              key={permission}
              icon={isAllowed ? 'check' : icon}
              tone={isAllowed ? 'success' : 'brand'}
              title={t('blocking.disclosure.step', { number: index + 1, title })}
              subtitle={t(
                isAllowed
                  ? 'blocking.disclosure.allowed'
                  : `blocking.disclosure.${permission}.message`,
              )}
            />
          );
        })}
      </ListGroup>
      <Text preset="caption" color="muted" className="mt-3 text-center">
        {t('blocking.disclosure.hint')}
      </Text>
    </>
  );
}

export function AuthorizationView({
  header,
  onApproved,
  onSkip,
}: AuthorizationViewProps): ReactElement {
  const { t } = useTranslation();
  const isUsageAccess = useBlockerCapabilities().accessKind === 'usageAccess';
  const missingPermissions = useMissingPermissions().data;
  const requestAccess = useRequestAccess(onApproved);

  function getRequestLabel(): string {
    if (!isUsageAccess) return t('common.retry');
    if (missingPermissions?.length === 0) return t('onboarding.continue');
    return t(
      `blocking.disclosure.${missingPermissions?.[0] === 'overlay' ? 'overlay' : 'usageAccess'}.action`,
    );
  }

  return (
    <Screen
      header={header}
      padded={false}
      contentClassName="justify-center px-6"
      footer={
        <>
          <Button
            label={getRequestLabel()}
            loading={requestAccess.isPending}
            onPress={() => requestAccess.run()}
          />
          <Button label={t('onboarding.continueWithoutBlocking')} variant="text" onPress={onSkip} />
        </>
      }
    >
      {isUsageAccess ? (
        <UsageAccessDisclosure missingPermissions={missingPermissions} />
      ) : (
        <ScreenTimeExplainer />
      )}
    </Screen>
  );
}
