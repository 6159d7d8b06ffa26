import type { TFunction } from 'i18next';
import { useCallback, useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { showToast } from '../../common/ui';
import { logFailure } from '../services/logFailure';

export interface Operation<Args extends unknown[] = []> {
  /** Has a stable identity, and does nothing while an earlier call is pending. */
  run: (...args: Args) => void;
  isPending: boolean;
}

interface FailureText {
  title: string;
  message: string;
}

function showFailureToast(t: TFunction, text: FailureText, retry: () => void): void {
  showToast({ tone: 'danger', ...text, action: { label: t('common.retry'), onPress: retry } });
}

export function reportFailure(t: TFunction, error: unknown, retry: () => void): void {
  logFailure(error);
  showFailureToast(
    t,
    { title: t('errors.actionTitle'), message: t('errors.actionMessage') },
    retry,
  );
}

/**
 * Wraps what a control does. A rejection, or an expected failure that `perform` returns, becomes a
 * toast whose Retry repeats the call.
 */
export function useOperation<Args extends unknown[] = []>(
  perform: (...args: Args) => Promise<FailureText | void>,
): Operation<Args> {
  const { t } = useTranslation();
  const [isPending, setIsPending] = useState(false);
  const isRunning = useRef(false);
  const latestPerform = useRef(perform);
  useEffect(() => {
    latestPerform.current = perform;
  });

  const run = useCallback(
    function runOperation(...args: Args): void {
      if (isRunning.current) return;
      isRunning.current = true;
      setIsPending(true);
      const retry = (): void => runOperation(...args);
      void latestPerform
        .current(...args)
        .then((failure) => failure && showFailureToast(t, failure, retry))
        .catch((error: unknown) => reportFailure(t, error, retry))
        .finally(() => {
          isRunning.current = false;
          setIsPending(false);
        });
    },
    [t],
  );

  return { run, isPending };
}
