export const FIRST_PAGE_CURSOR = Number.MAX_SAFE_INTEGER;
export const PAGE_SIZE = 30;

/** A keyset page: the `limit` newest rows whose sort key is below `before`. */
export interface PageRequest {
  before: number;
  limit: number;
}
