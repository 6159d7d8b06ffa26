import { Linking } from 'react-native';

import { useAppContext } from '../useAppContext';
import { useOperation, type Operation } from '../useOperation';

export function useManageSubscription(): Operation {
  const { billing } = useAppContext().services;
  return useOperation(() => Linking.openURL(billing.managementUrl));
}
