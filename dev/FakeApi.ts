import {
  AxiosError,
  getAdapter,
  type AxiosAdapter,
  type AxiosResponse,
  type InternalAxiosRequestConfig,
} from 'axios';
import { createStore } from 'zustand/vanilla';

import type { components } from '../src/app/api/schema.generated';
import { addCalendarDays } from '../src/app/lib/calendar';
import type { Receipt } from '../src/app/lib/domain';
import type { Clock } from '../src/app/services/Clock';
import type { ListenerHandle } from '../src/app/services/ListenerHandle';
import type { Network } from '../src/app/services/Network';

export const API_MODES = ['server', 'fixed', 'delayed', 'offline', '422', '500'] as const;
export type ApiMode = (typeof API_MODES)[number];

interface FakeApiState {
  mode: ApiMode;
  /** What the `fixed` mode answers. A verification replaces it. */
  entitlement: components['schemas']['Entitlement'];
}

/** An axios adapter that forwards to the server, or imitates it and the network in between. */
export class FakeApi implements Network {
  readonly store = createStore<FakeApiState>(() => ({
    mode: 'server',
    entitlement: { premium: false, productId: null, expiresAt: null },
  }));

  constructor(private readonly clock: Clock) {}

  readonly adapter: AxiosAdapter = async (config) => {
    const { mode } = this.store.getState();
    switch (mode) {
      case 'server':
        return getAdapter('xhr')(config);
      case 'fixed':
        if (config.method === 'post') this.grantPremium(JSON.parse(String(config.data)) as Receipt);
        return createResponse(config, 200, this.store.getState().entitlement);
      case 'delayed':
        await new Promise((resolve) => setTimeout(resolve, config.timeout));
        throw new AxiosError(
          `Timeout of ${config.timeout} ms exceeded`,
          AxiosError.ECONNABORTED,
          config,
        );
      case 'offline':
        throw new AxiosError('Network error', AxiosError.ERR_NETWORK, config);
      case '422':
      case '500':
        throw createStatusError(config, Number(mode));
    }
  };

  addConnectionListener(listener: (isConnected: boolean) => void): ListenerHandle {
    const notify = (): void => listener(this.store.getState().mode !== 'offline');
    notify();
    return { remove: this.store.subscribe(notify) };
  }

  private grantPremium({ receipt }: Receipt): void {
    const [, productId = null] = receipt.split(':');
    const expiresAt = addCalendarDays(
      this.clock.getTime(),
      productId?.endsWith('yearly') ? 365 : 30,
    );
    this.store.setState({
      entitlement: { premium: true, productId, expiresAt: new Date(expiresAt).toISOString() },
    });
  }
}

function createResponse(
  config: InternalAxiosRequestConfig,
  status: number,
  data: unknown,
): AxiosResponse {
  return { config, status, data, statusText: '', headers: {} };
}

export function createStatusError(config: InternalAxiosRequestConfig, status: number): AxiosError {
  const response = createResponse(config, status, null);
  return new AxiosError(`Request failed with status ${status}`, undefined, config, null, response);
}
