import AsyncStorage from "@react-native-async-storage/async-storage";
import { QueryClient } from "@tanstack/react-query";
import { createQueryStorage } from "./queryStorage";

function createQueryClient() {
  return new QueryClient({ defaultOptions: { queries: { gcTime: Infinity } } });
}

/** Stores one query per entry of `dataByName` as user A; later entries are more recent. */
async function storeQueries(dataByName) {
  const queryClient = createQueryClient();
  Object.entries(dataByName).forEach(([name, data], index) =>
    queryClient.setQueryData([name], data, { updatedAt: index + 1 }),
  );
  await createQueryStorage(queryClient, "A").saveQueries();
}

async function restoreQueries(userId = "A") {
  const queryClient = createQueryClient();
  await createQueryStorage(queryClient, userId).restoreQueries();
  return queryClient;
}

function listQueryNames(queryClient) {
  return queryClient.getQueriesData({}).map(([[name]]) => name);
}

test("restores data with its update time", async () => {
  await storeQueries({ sites: ["Quay"] });

  const state = (await restoreQueries()).getQueryState(["sites"]);

  expect(state).toMatchObject({ data: ["Quay"], dataUpdatedAt: 1 });
});

test("restores nothing of another user", async () => {
  await storeQueries({ sites: ["Quay"] });

  expect(listQueryNames(await restoreQueries("B"))).toEqual([]);
});

test("stores no value over 2 MB", async () => {
  await storeQueries({ large: "я".repeat(1_100_000) });

  expect(await AsyncStorage.getAllKeys()).toEqual([]);
});

test("drops the least recent queries when over the total size", async () => {
  const data = "x".repeat(1_400_000);

  await storeQueries({ oldest: data, older: data, newest: data });

  expect(listQueryNames(await restoreQueries())).toEqual(["newest", "older"]);
});

test("stores the first two pages of a list", async () => {
  await storeQueries({ alerts: { pages: [1, 2, 3], pageParams: [null, "b", "c"] } });

  const data = (await restoreQueries()).getQueryData(["alerts"]);

  expect(data).toEqual({ pages: [1, 2], pageParams: [null, "b"] });
});
