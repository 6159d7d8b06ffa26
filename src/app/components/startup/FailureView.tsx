import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, EmptyState, IconTile, Screen, type IconName } from '../../../common/ui';
import type { StartupFailure } from '../../hooks/useStartup';

type Failure = StartupFailure | 'crash';

const FAILURE_ICONS: Record<Failure, IconName> = {
  storage: 'database-alert',
  tooNew: 'update',
  crash: 'alert-circle',
};

export function FailureView({
  failure,
  onRetry,
}: {
  failure: Failure;
  onRetry: () => void;
}): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen footer={<Button label={t('common.retry')} onPress={onRetry} />}>
      <EmptyState
        className="grow"
        art={<IconTile icon={FAILURE_ICONS[failure]} tone="warning" size="hero" />}
        title={t(`errors.${failure}Title`)}
        message={t(`errors.${failure}Message`)}
      />
    </Screen>
  );
}
