import type { TFunction } from 'i18next';

import { formatRunName, type CreditLine } from '../../lib/ledgerLine';

export function getSourceName(t: TFunction, credit: CreditLine): string {
  return credit.reason === 'mission' ? formatRunName(credit.run) : t('home.bonusSource');
}

/** Names the sources that differ from the newest one, each once. */
export function describeOlderSources(t: TFunction, sources: CreditLine[]): string | undefined {
  const [, first, ...others] = new Set(sources.map((source) => getSourceName(t, source)));
  if (first === undefined) return undefined;

  const [second] = others;
  if (second === undefined) return t('home.alsoFrom', { sources: first });
  return t('home.alsoFrom', {
    sources:
      others.length === 1
        ? t('home.twoSources', { first, second })
        : t('home.moreSources', { first, count: others.length }),
  });
}
