import AsyncStorage from "@react-native-async-storage/async-storage";
import type { InfiniteData, Query, QueryClient, QueryKey } from "@tanstack/react-query";

const KEY_PREFIX = "query-cache:";
/** Increase this when a response type changes so that cached data no longer fits it. */
const FORMAT_VERSION = 1;

// Android's AsyncStorage cannot read a value over 2 MB, and holds 6 MB in all.
const MAX_VALUE_BYTES = 1_500_000;
const MAX_TOTAL_BYTES = 4_000_000;
const MAX_QUERY_COUNT = 400;
const MAX_PAGE_COUNT = 2;

type StoredQuery = { queryKey: QueryKey; data: unknown; updatedAt: number };
type SerializedQuery = { value: string; byteCount: number };

/** Stores one user's queries, one value each. When over a limit, the least recent are dropped. */
export function createQueryStorage(queryClient: QueryClient, userId: string) {
  const userPrefix = `${KEY_PREFIX}${FORMAT_VERSION}:${userId}:`;
  const serializedQueries = new WeakMap<Query["state"], SerializedQuery>();
  let storedValues = new Map<string, string | null>();

  function selectValues(): Map<string, string> {
    const values = new Map<string, string>();
    let totalBytes = 0;
    for (const query of listPersistentQueries(queryClient)) {
      const { value, byteCount } = serializedQueries.get(query.state) ?? serializeQuery(query);
      serializedQueries.set(query.state, { value, byteCount });
      if (byteCount > MAX_VALUE_BYTES || totalBytes + byteCount > MAX_TOTAL_BYTES) continue;
      totalBytes += byteCount;
      values.set(userPrefix + query.queryHash, value);
    }
    return values;
  }

  return {
    async restoreQueries(): Promise<void> {
      const keys = await listStoredKeys();
      storedValues = new Map(keys.length > 0 ? await AsyncStorage.multiGet(keys) : []);
      for (const [key, value] of storedValues) {
        if (!value || !key.startsWith(userPrefix)) continue;
        const { queryKey, data, updatedAt }: StoredQuery = JSON.parse(value);
        queryClient.setQueryData(queryKey, data, { updatedAt });
      }
    },

    async saveQueries(): Promise<void> {
      const values = selectValues();
      const removedKeys = [...storedValues.keys()].filter((key) => !values.has(key));
      const changes = [...values].filter(([key, value]) => storedValues.get(key) !== value);
      // Both calls start synchronously, so that a later sign-out's deletion follows them.
      await Promise.all([
        removedKeys.length > 0 && AsyncStorage.multiRemove(removedKeys),
        changes.length > 0 && AsyncStorage.multiSet(changes),
      ]);
      storedValues = values;
    },
  };
}

export async function deleteStoredQueries(): Promise<void> {
  const keys = await listStoredKeys();
  if (keys.length > 0) await AsyncStorage.multiRemove(keys);
}

async function listStoredKeys(): Promise<string[]> {
  return (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(KEY_PREFIX));
}

/** Returns the most recently updated first. A query opts out with `meta: { isTransient: true }`. */
function listPersistentQueries(queryClient: QueryClient): Query[] {
  return queryClient
    .getQueryCache()
    .findAll({ predicate: ({ state, meta }) => state.data !== undefined && !meta?.isTransient })
    .sort((first, second) => second.state.dataUpdatedAt - first.state.dataUpdatedAt)
    .slice(0, MAX_QUERY_COUNT);
}

function serializeQuery({ queryKey, state }: Query): SerializedQuery {
  const data = isPagedData(state.data) ? truncatePages(state.data) : state.data;
  const storedQuery: StoredQuery = { queryKey, data, updatedAt: state.dataUpdatedAt };
  const value = JSON.stringify(storedQuery);
  return { value, byteCount: new TextEncoder().encode(value).length };
}

function isPagedData(data: unknown): data is InfiniteData<unknown> {
  return typeof data === "object" && data !== null && "pageParams" in data;
}

function truncatePages({ pages, pageParams }: InfiniteData<unknown>): InfiniteData<unknown> {
  return { pages: pages.slice(0, MAX_PAGE_COUNT), pageParams: pageParams.slice(0, MAX_PAGE_COUNT) };
}
