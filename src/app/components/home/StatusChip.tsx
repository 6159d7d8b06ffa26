import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip } from '../../../common/ui';
import { useSnapshot } from '../../hooks/useSnapshot';
import type { Selection } from '../../lib/domain';

function describeSelection(t: TFunction, selection: Selection | null): string {
  const counts = [
    { key: 'blocking.appCount', count: selection?.appCount ?? 0 },
    { key: 'blocking.categoryCount', count: selection?.categoryCount ?? 0 },
    { key: 'blocking.websiteCount', count: selection?.webDomainCount ?? 0 },
  ] as const;
  return counts
    .filter(({ count }) => count > 0)
    .map(({ key, count }) => t(key, { count }))
    .join(', ');
}

export function StatusChip(): ReactElement {
  const { t } = useTranslation();
  const status = useSnapshot((snapshot) => snapshot.status);
  const selection = useSnapshot((snapshot) => snapshot.settings.selection);
  const minutesUsed = useSnapshot((snapshot) => snapshot.latestSession?.minutesUsed ?? 0);

  switch (status) {
    case 'locked':
      return (
        <Chip
          variant="translucent"
          icon="lock"
          label={t('home.locked', { selection: describeSelection(t, selection) })}
        />
      );
    case 'spending':
      return (
        <Chip
          variant="translucent"
          icon="lock-open-variant"
          label={t('home.spending', { minutes: minutesUsed })}
        />
      );
    case 'off':
      return <Chip variant="translucent" icon="shield-off" label={t('blocking.off')} />;
  }
}
