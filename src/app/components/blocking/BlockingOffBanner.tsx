import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner, type LabeledAction } from '../../../common/ui';
import { useBlockerCapabilities, useReauthorize } from '../../hooks/blockingSetup';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useSnapshot } from '../../hooks/useSnapshot';
import { findBlockingOffCause, type BlockingOffCause } from '../../lib/blockingStatus';

export function BlockingOffBanner(): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const reauthorize = useReauthorize();
  const { accessKind } = useBlockerCapabilities();
  const cause = useSnapshot((snapshot) => findBlockingOffCause(snapshot.settings));
  if (!cause) return null;

  const reauthorizeProps = { onPress: () => reauthorize.run(), loading: reauthorize.isPending };
  const actionByCause: Record<BlockingOffCause, LabeledAction | undefined> = {
    unavailable: undefined,
    revoked: { label: t('blocking.reauthorize'), ...reauthorizeProps },
    enforcementFailed: { label: t('blocking.reauthorize'), ...reauthorizeProps },
    notAuthorized: { label: t('blocking.allowAccess'), ...reauthorizeProps },
    noSelection: {
      label: t('blocking.chooseApps'),
      onPress: () => navigation.navigate('BlockPicker'),
    },
  };
  const message =
    cause === 'revoked' || cause === 'notAuthorized'
      ? t(`blocking.causes.${cause}_${accessKind}`)
      : t(`blocking.causes.${cause}`);

  return (
    <Banner
      tone="warning"
      title={t('blocking.off')}
      message={message}
      action={actionByCause[cause]}
      className="mb-2.5"
    />
  );
}
