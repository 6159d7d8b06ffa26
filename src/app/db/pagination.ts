export const FIRST_PAGE_CURSOR = Number.MAX_SAFE_INTEGER;

/** A keyset page: the `limit` newest rows whose sort key is below `before`. */
export interface PageRequest {
  before: number;
  limit: number;
}
