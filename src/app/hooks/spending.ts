import { useTranslation } from 'react-i18next';

import { useAppContext } from './useAppContext';
import { useOperation, type Operation } from './useOperation';
import { lockAgain, startSpendSession } from '../actions/spending';

export function useUnlock(): Operation {
  const { t } = useTranslation();
  const { runAction } = useAppContext();

  return useOperation(async () => {
    if ((await runAction(startSpendSession)) !== 'failed') return undefined;
    return { title: t('home.unlockFailedTitle'), message: t('home.unlockFailedMessage') };
  });
}

export function useLockAgain(): Operation {
  const { runAction } = useAppContext();
  return useOperation(() => runAction(lockAgain));
}
