import { useIsFocused } from '@react-navigation/native';
import { keepPreviousData, useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';

import { useAppContext } from './useAppContext';
import type { Task } from '../actions/createRuntime';
import type { Database } from '../db/database';
import { FIRST_PAGE_CURSOR, PAGE_SIZE, type PageRequest } from '../db/pagination';

/** Each action invalidates the queries under this key. Only the focused screen's refetch. */
export const LOCAL_QUERY_KEY = 'local';

export interface LocalQuery<Data> {
  /** Undefined until the first successful load. */
  data: Data | undefined;
  hasFailed: boolean;
  retry: () => void;
}

export interface PagedQuery<Row> extends LocalQuery<Row[]> {
  loadNextPage: () => void;
}

export function useLocalQuery<Data>(key: (string | number)[], read: Task<Data>): LocalQuery<Data> {
  const { runTask } = useAppContext();
  const { data, isError, refetch } = useQuery<Data>({
    queryKey: [LOCAL_QUERY_KEY, ...key],
    queryFn: () => runTask(read),
    enabled: useIsFocused(),
    placeholderData: keepPreviousData,
  });
  return { data, hasFailed: isError, retry: () => void refetch() };
}

export function usePagedQuery<Row>(
  key: string,
  readPage: (db: Database, page: PageRequest) => Promise<Row[]>,
  getCursor: (row: Row) => number,
): PagedQuery<Row> {
  const { runTask } = useAppContext();
  const { data, isError, refetch, fetchNextPage } = useInfiniteQuery({
    queryKey: [LOCAL_QUERY_KEY, key],
    queryFn: ({ pageParam }) =>
      runTask(({ db }) => readPage(db, { before: pageParam, limit: PAGE_SIZE })),
    initialPageParam: FIRST_PAGE_CURSOR,
    getNextPageParam(rows) {
      const lastRow = rows[PAGE_SIZE - 1];
      return lastRow ? getCursor(lastRow) : null;
    },
    enabled: useIsFocused(),
  });

  return {
    data: useMemo(() => data?.pages.flat(), [data]),
    hasFailed: isError,
    retry: () => void refetch(),
    loadNextPage: () => void fetchNextPage({ cancelRefetch: false }),
  };
}
