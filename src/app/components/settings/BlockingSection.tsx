import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';

import { DailyCapRow } from './DailyCapRow';
import { TurnOffBlockingRow } from './TurnOffBlockingRow';
import { Banner, ListGroup, ListRow, SectionLabel, SwitchRow } from '../../../common/ui';
import { useBlockerCapabilities, useReauthorize } from '../../hooks/blockingSetup';
import { useNotificationPermission } from '../../hooks/queries';
import { useSetNotificationsOn } from '../../hooks/settings';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useOperation } from '../../hooks/useOperation';
import { useSnapshot } from '../../hooks/useSnapshot';
import { findBlockingOffCause } from '../../lib/blockingStatus';
import { countSelectedItems } from '../../lib/selection';

function NotificationPermissionBanner(): ReactElement | null {
  const { t } = useTranslation();
  const permission = useNotificationPermission().data;
  const setNotificationsOn = useSetNotificationsOn();
  const openSystemSettings = useOperation(() => Linking.openSettings());
  if (permission === undefined || permission === 'granted') return null;

  const isDenied = permission === 'denied';
  return (
    <Banner
      tone="warning"
      className="mt-2.5"
      message={t(isDenied ? 'settings.notificationsDenied' : 'settings.notificationsUndetermined')}
      action={{
        label: t(isDenied ? 'settings.openSystemSettings' : 'settings.allowNotifications'),
        onPress: () => (isDenied ? openSystemSettings.run() : setNotificationsOn.run(true)),
      }}
    />
  );
}

export function BlockingSection(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const reauthorize = useReauthorize();
  const setNotificationsOn = useSetNotificationsOn();
  const { canTurnOffBlocking } = useBlockerCapabilities();
  const settings = useSnapshot((snapshot) => snapshot.settings);
  const isBlockingOff = findBlockingOffCause(settings) !== null;

  return (
    <>
      <SectionLabel label={t('settings.blocking')} />
      <ListGroup>
        <ListRow
          compact
          icon="shield-lock"
          title={t('settings.blockedApps')}
          value={
            isBlockingOff
              ? t('settings.blockingOff')
              : t('settings.selectedCount', { count: countSelectedItems(settings.selection) })
          }
          onPress={() =>
            settings.blockingAuthorized ? navigation.navigate('BlockPicker') : reauthorize.run()
          }
        />
        <DailyCapRow />
        <SwitchRow
          compact
          icon="bell"
          tone="movement"
          title={t('settings.notifications')}
          value={settings.notificationsOn}
          onValueChange={setNotificationsOn.run}
        />
        {canTurnOffBlocking && settings.selection && <TurnOffBlockingRow />}
      </ListGroup>
      {settings.notificationsOn && settings.selection && <NotificationPermissionBanner />}
    </>
  );
}
