import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner, Spinner } from '../../../common/ui';
import type { LocalQuery } from '../../hooks/useLocalQuery';

/** Renders a query's failure or its first load, and nothing otherwise. */
export function QueryStatus({ query }: { query: LocalQuery<unknown> }): ReactElement | null {
  const { t } = useTranslation();

  if (query.hasFailed) {
    return (
      <Banner
        tone="danger"
        title={t('errors.loadTitle')}
        message={t('errors.loadMessage')}
        action={{ label: t('common.retry'), onPress: query.retry }}
        className="my-3"
      />
    );
  }
  return query.data === undefined ? (
    <Spinner label={t('common.loading')} className="grow py-10" />
  ) : null;
}
