import type { AxiosAdapter } from 'axios';

import type { AppLifecycle } from './AppLifecycle';
import type { BillingService } from './BillingService';
import type { Blocker } from './Blocker';
import type { Clock } from './Clock';
import type { FileSharer } from './FileSharer';
import type { Network } from './Network';
import type { Notifier } from './Notifier';
import type { SqlConnection } from './SqlConnection';

export interface ApiSettings {
  /** Null in a build that has no entitlement server. */
  baseUrl: string | null;
  adapter: AxiosAdapter;
  getInstallationToken(): Promise<string>;
}

/** Everything that differs between a phone, the development entry and a test. */
export interface Services {
  api: ApiSettings;
  billing: BillingService;
  blocker: Blocker;
  clock: Clock;
  fileSharer: FileSharer;
  lifecycle: AppLifecycle;
  network: Network;
  notifier: Notifier;
  createId(): string;
  openConnection(): Promise<SqlConnection>;
}
