import type { TFunction } from 'i18next';

import type { Formatter } from '../../lib/createFormatter';
import type { SpendSession } from '../../lib/domain';

export function formatSessionInterval(
  t: TFunction,
  { formatTime }: Formatter,
  session: SpendSession,
): string {
  const start = formatTime(session.startedAt);
  if (session.endedAt === null) return t('activity.openSession', { start });
  return `${start} – ${formatTime(session.endedAt)}`;
}
