import type { BlockerCapabilities, BlockerPermission } from '../src/app/services/Blocker';

export type FakePlatform = 'ios' | 'android';

export const FAKE_PLATFORMS: Record<
  FakePlatform,
  { capabilities: BlockerCapabilities; permissions: BlockerPermission[] }
> = {
  ios: {
    capabilities: {
      accessKind: 'screenTime',
      supportsCategoriesAndDomains: true,
      maxItemsPerKind: 50,
      canTurnOffBlocking: false,
    },
    permissions: ['screenTime'],
  },
  android: {
    capabilities: {
      accessKind: 'usageAccess',
      supportsCategoriesAndDomains: false,
      maxItemsPerKind: null,
      canTurnOffBlocking: true,
    },
    permissions: ['usageAccess', 'overlay'],
  },
};
