/** The part of a query result that the loading, offline and error states depend on. */
export interface QueryStatus {
  data: unknown;
  dataUpdatedAt: number;
  error: Error | null;
  isFetching: boolean;
  isStale: boolean;
  refetch(): Promise<unknown>;
}
