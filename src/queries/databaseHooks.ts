import {
  QueryClient,
  useInfiniteQuery,
  useMutation,
  useQuery,
  useQueryClient,
  type QueryKey,
  type UseMutationResult,
} from '@tanstack/react-query';
import { createContext, useContext, useMemo } from 'react';
import { useRequiredContext } from '../components/useRequiredContext';
import { PAGE_SIZE, type Database } from '../database/database';
import { StorageError } from '../domain/errors';
import { useDependencies } from './dependencies';

export const DatabaseContext = createContext<Database | null>(null);
DatabaseContext.displayName = 'DatabaseContext';

/** False below a screen or drawer that is out of view. Its queries then refetch on its return. */
export const IsVisibleContext = createContext(true);

export type Mutation<Input, Result = void> = UseMutationResult<Result, Error, Input>;

export interface PagedList<Item> {
  items: Item[];
  loadNextPage: () => void;
}

export function createQueryClient(): QueryClient {
  const sharedOptions = { networkMode: 'always', retry: false, gcTime: 1000 } as const;
  return new QueryClient({
    defaultOptions: {
      // A failed read goes to the error boundary, so it is never shown as an empty club.
      queries: { ...sharedOptions, staleTime: Infinity, throwOnError: true },
      mutations: sharedOptions,
    },
  });
}

/** Runs `read`, and rethrows its failure as a StorageError. */
export function readStorage<Data>(description: string, read: () => Data): Data {
  try {
    return read();
  } catch (cause) {
    throw new StorageError(`Cannot read ${description}: ${String(cause)}`, { cause });
  }
}

/** Reads are synchronous, so the first render has its data and no screen needs a loading state. */
export function useDatabaseQuery<Data extends NonNullable<unknown> | null>(
  queryKey: QueryKey,
  read: (database: Database) => Data,
): Data {
  const database = useRequiredContext(DatabaseContext);
  const enabled = useContext(IsVisibleContext);
  const queryFn = (): Data => readStorage(`queryKey=${queryKey[0]}`, () => read(database));
  return useQuery({ queryKey, queryFn, initialData: queryFn, enabled }).data as Data;
}

export function usePagedQuery<Item>(
  queryKey: QueryKey,
  readPage: (database: Database, previousItem: Item | null) => Item[],
): PagedList<Item> {
  const database = useRequiredContext(DatabaseContext);
  const isVisible = useContext(IsVisibleContext);
  const getPage = (previousItem: Item | null): Item[] =>
    readStorage(`queryKey=${queryKey[0]}`, () => readPage(database, previousItem));
  const { data, fetchNextPage, hasNextPage } = useInfiniteQuery({
    queryKey,
    queryFn: ({ pageParam }) => getPage(pageParam as Item | null),
    initialPageParam: null as Item | null,
    initialData: () => ({ pages: [getPage(null)], pageParams: [null] }),
    getNextPageParam: (page: Item[]) => page[PAGE_SIZE - 1],
    enabled: isVisible,
  });
  const items = useMemo(() => data.pages.flat(), [data.pages]);
  return {
    items,
    loadNextPage: () => {
      // Fetching while hidden, or cancelling a refetch, would keep pages that a write has outdated.
      if (hasNextPage && isVisible) {
        fetchNextPage({ cancelRefetch: false });
      }
    },
  };
}

export function useDatabaseMutation<Input, Result>(
  write: (database: Database, input: Input, currentTime: number) => Result,
): Mutation<Input, Result> {
  const database = useRequiredContext(DatabaseContext);
  const queryClient = useQueryClient();
  const { getCurrentTime } = useDependencies();
  return useMutation({
    mutationFn: async (input: Input) => write(database, input, getCurrentTime()),
    onSuccess: () => {
      queryClient.invalidateQueries();
    },
  });
}
