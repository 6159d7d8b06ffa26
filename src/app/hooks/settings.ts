import { useQueryClient } from '@tanstack/react-query';

import { resetAllData, setDailyEarnCap, setNotificationsOn } from '../actions/settings';
import { writeLedgerCsv } from '../actions/writeLedgerCsv';
import { EXPORT_FILE_NAME } from '../lib/ledgerCsv';
import { ENTITLEMENT_QUERY } from './premium/verification';
import { useAppContext } from './useAppContext';
import { useOperation, type Operation } from './useOperation';

export function useSetDailyEarnCap(): Operation<[minutes: number]> {
  const { runAction } = useAppContext();
  return useOperation((minutes) => runAction((deps) => setDailyEarnCap(deps, minutes)));
}

export function useSetNotificationsOn(): Operation<[isOn: boolean]> {
  const { services, runAction } = useAppContext();
  return useOperation(async (isOn) => {
    if (isOn) await services.notifier.requestPermission();
    await runAction((deps) => setNotificationsOn(deps, isOn));
  });
}

export function useExportHistory(): Operation {
  const context = useAppContext();
  return useOperation(() =>
    context.services.fileSharer.shareCsv(EXPORT_FILE_NAME, (appendText) =>
      writeLedgerCsv(context, appendText),
    ),
  );
}

export function useResetAllData(): Operation {
  const { services, runAction } = useAppContext();
  const queryClient = useQueryClient();
  return useOperation(async () => {
    services.fileSharer.removeSharedFile(EXPORT_FILE_NAME);
    await runAction(resetAllData);
    void queryClient.invalidateQueries(ENTITLEMENT_QUERY);
  });
}
