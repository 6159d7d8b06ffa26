import type { GradientName } from '../../../common/ui';
import type { BlockingStatus } from '../../lib/blockingStatus';

export const STATUS_GRADIENTS: Record<BlockingStatus, GradientName> = {
  locked: 'locked',
  spending: 'spending',
  off: 'blockingOff',
};
