import { Platform } from 'react-native';

import { BillingError, type BillingService } from '../BillingService';

function rejectAsUnavailable(): Promise<never> {
  return Promise.reject(new BillingError('unavailable', 'This build has no store billing bridge'));
}

export const deviceBilling: BillingService = {
  managementUrl:
    Platform.OS === 'android'
      ? 'https://play.google.com/store/account/subscriptions'
      : 'https://apps.apple.com/account/subscriptions',
  getPlans: rejectAsUnavailable,
  buy: rejectAsUnavailable,
  restore: rejectAsUnavailable,
};
