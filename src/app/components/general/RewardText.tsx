import type { ReactElement } from 'react';

import { Text } from '../../../common/ui';
import { useFormatter } from '../../hooks/useLocalization';

/** "+5 min" in the success color, for use inside another `Text`. */
export function RewardText({ minutes }: { minutes: number }): ReactElement {
  return (
    <Text weight="bold" color="success">
      {useFormatter().formatDelta(minutes)}
    </Text>
  );
}
