import {
  keepPreviousData,
  QueryClient,
  useInfiniteQuery,
  useQuery,
  type Query,
  type QueryKey,
} from '@tanstack/react-query';
import { getTableName, type Table } from 'drizzle-orm';

interface Source {
  /** Names the query, and holds every value that `load` depends on. */
  key: QueryKey;
  /** The tables that `load` reads. A write to any of them loads it again. */
  tables: Table[];
}

export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      // The default would pause these local queries while the phone is offline.
      queries: { networkMode: 'always', staleTime: Infinity, retry: false },
    },
  });
}

export async function reloadReadersOf(client: QueryClient, tableNames: string[]): Promise<void> {
  const predicate = ({ meta }: Query): boolean => tableNames.some((name) => meta?.[name]);
  // A load that began before the write would otherwise be kept as the answer.
  await client.cancelQueries({ predicate });
  await client.invalidateQueries({ predicate });
}

const tableMarks = (tables: Table[]): Record<string, true> =>
  Object.fromEntries(tables.map((table) => [getTableName(table), true]));

/**
 * What is stored, kept current. It is undefined only until the first load, since the last answer
 * stays while another loads. So `load` says "nothing" with null. A failure goes to the screen's
 * error boundary.
 */
export function useStored<Data>({
  key,
  tables,
  load,
}: Source & { load: () => Promise<Data> }): Data | undefined {
  return useQuery({
    queryKey: key,
    queryFn: load,
    meta: tableMarks(tables),
    placeholderData: keepPreviousData,
    throwOnError: true,
  }).data;
}

interface PagedSource<Item> extends Source {
  pageSize: number;
  /** Loads up to `pageSize` items that follow `last`, or the first ones when it is null. */
  load: (last: Item | null) => Promise<Item[]>;
}

export interface Pages<Item> {
  items: Item[] | undefined;
  hasMore: boolean;
  loadMore: () => void;
}

/** Like `useStored`, for a list that grows without end. Pass `loadMore` to `onEndReached`. */
export function useStoredPages<Item>({
  key,
  tables,
  pageSize,
  load,
}: PagedSource<Item>): Pages<Item> {
  const { data, hasNextPage, fetchNextPage } = useInfiniteQuery({
    queryKey: key,
    queryFn: ({ pageParam }) => load(pageParam.last),
    initialPageParam: { last: null as Item | null },
    getNextPageParam: (page) => (page.length < pageSize ? null : { last: page.at(-1) ?? null }),
    meta: tableMarks(tables),
    placeholderData: keepPreviousData,
    throwOnError: true,
  });
  return {
    items: data?.pages.flat(),
    hasMore: hasNextPage,
    loadMore() {
      if (hasNextPage) void fetchNextPage({ cancelRefetch: false });
    },
  };
}
