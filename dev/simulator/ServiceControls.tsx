import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { API_MODES } from '../FakeApi';
import { PURCHASE_RESULTS } from '../FakeBilling';
import type { FakeDevice } from '../FakeDevice';
import { STORAGE_MODES } from '../FakeStorage';
import { ChoiceGroup } from './ChoiceGroup';

interface ServiceControlsProps {
  device: FakeDevice;
  onRestartApp: (task: () => void) => void;
}

export function ServiceControls({ device, onRestartApp }: ServiceControlsProps): ReactElement {
  const { api, billing, blocker, notifier, storage } = device;
  return (
    <>
      <ChoiceGroup
        label="Purchase result"
        options={PURCHASE_RESULTS}
        value={useStore(billing.store).purchaseResult}
        onChange={(purchaseResult) => billing.store.setState({ purchaseResult })}
      />
      <ChoiceGroup
        label="API mode"
        options={API_MODES}
        value={useStore(api.store).mode}
        onChange={(mode) => api.store.setState({ mode })}
      />
      <ChoiceGroup
        label="Notification permission"
        options={['undetermined', 'granted', 'denied'] as const}
        value={useStore(notifier.store).permission}
        onChange={(permission) => {
          notifier.store.setState({ permission });
          // The user returns from the system settings.
          device.lifecycle.setForeground(true);
        }}
      />
      <ChoiceGroup
        label="Storage"
        options={STORAGE_MODES}
        value={useStore(storage.store).mode}
        onChange={(mode) => storage.store.setState({ mode })}
      />
      <ChoiceGroup
        label="Platform"
        options={['ios', 'android'] as const}
        value={useStore(blocker.store).platform}
        onChange={(platform) =>
          onRestartApp(() =>
            blocker.store.setState({ ...blocker.store.getInitialState(), platform }),
          )
        }
      />
    </>
  );
}
