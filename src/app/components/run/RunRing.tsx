import { millisecondsInSecond } from 'date-fns/constants';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { useStore } from 'zustand';

import { Pulse } from './Pulse';
import type { RunProps } from './types';
import { durationsMs, Icon, Ring, Text, Touchable, useScreenSize } from '../../../common/ui';
import { formatCountdown } from '../../lib/createFormatter';
import { getRemainingSeconds, getRequiredSeconds } from '../../lib/missionRun';

const MAX_RING_SIZE = 308;
const MIN_SIZE_FOR_LARGE_NUMERAL = 290;
const REP_BUTTON_RATIO = 0.7;

type SizedRunProps = RunProps & { size: number };

function RingCaption({ text }: { text: string }): ReactElement {
  return (
    <Text preset="subhead" color="onGradient" maxFontSizeMultiplier={1.1}>
      {text}
    </Text>
  );
}

function CountdownRing({ run, tracker, size }: SizedRunProps): ReactElement {
  const { t } = useTranslation();
  const remainingSeconds = useStore(tracker.store, (state) =>
    getRemainingSeconds(run, state.activeSeconds),
  );
  const isPaused = useStore(tracker.store, (state) => state.isPaused);
  const requiredSeconds = getRequiredSeconds(run);
  const remaining = formatCountdown(remainingSeconds);
  const total = formatCountdown(requiredSeconds);

  return (
    <Ring
      size={size}
      gradient={run.category}
      progress={1 - remainingSeconds / requiredSeconds}
      durationMs={millisecondsInSecond}
      linear
      label={remainingSeconds === 0 ? t('run.done') : t('run.timeLeft', { remaining, total })}
    >
      {remainingSeconds === 0 ? (
        <>
          <Icon name="check-bold" size={size * 0.3} color="onGradient" />
          <RingCaption text={t('run.done')} />
        </>
      ) : (
        <>
          <Text
            preset={size < MIN_SIZE_FOR_LARGE_NUMERAL ? 'numeralSmall' : 'numeral'}
            color="onGradient"
            tabular
          >
            {remaining}
          </Text>
          <RingCaption text={isPaused ? t('run.paused') : t('run.leftOf', { total })} />
        </>
      )}
    </Ring>
  );
}

function RepCounterRing({ run, tracker, size }: SizedRunProps): ReactElement {
  const { t } = useTranslation();
  const repsDone = useStore(tracker.store, (state) => state.repsDone ?? 0);
  const isPaused = useStore(tracker.store, (state) => state.isPaused);
  const targetReps = run.targetReps ?? 0;
  const buttonSize = size * REP_BUTTON_RATIO;

  return (
    <Ring
      size={size}
      gradient={run.category}
      progress={repsDone / targetReps}
      durationMs={durationsMs.sheet}
    >
      <Pulse trigger={repsDone}>
        <Touchable
          aria-label={t('run.countRep', { done: repsDone, target: targetReps })}
          disabled={isPaused || repsDone === targetReps}
          onPress={() => tracker.countRep()}
          className="items-center justify-center rounded-full bg-on-gradient-tint"
          style={{ width: buttonSize, height: buttonSize }}
        >
          <Text
            preset={size < MIN_SIZE_FOR_LARGE_NUMERAL ? 'numeralSmall' : 'numeralLarge'}
            color="onGradient"
            tabular
          >
            {repsDone}
          </Text>
          <RingCaption text={isPaused ? t('run.paused') : t('run.ofReps', { count: targetReps })} />
        </Touchable>
      </Pulse>
    </Ring>
  );
}

export function RunRing(props: RunProps): ReactElement {
  const { width, height } = useWindowDimensions();
  const heightRatio = useScreenSize().isShort ? 0.33 : 0.37;
  const size = Math.round(Math.min(MAX_RING_SIZE, width - 64, height * heightRatio));
  return props.run.type === 'timed' ? (
    <CountdownRing {...props} size={size} />
  ) : (
    <RepCounterRing {...props} size={size} />
  );
}
