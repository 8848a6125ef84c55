import { QueryClient, QueryClientProvider } from "@tanstack/react-query";
import { useEffect, useState, type ReactNode } from "react";
import { createThrottledTask } from "../../utils/createThrottledTask";
import { createQueryStorage } from "./queryStorage";

const SAVE_DELAY_MS = 500;

type Props = { userId: string; isSessionActive: () => boolean; children: ReactNode };

/** Renders `children` once the stored queries of `userId` are restored, and stores changes. */
export function QueryCacheProvider({ userId, isSessionActive, children }: Props) {
  const [queryClient] = useState(createQueryClient);
  const [isRestored, setIsRestored] = useState(false);

  useEffect(() => {
    const storage = createQueryStorage(queryClient, userId);
    // The server holds everything in the cache, so a storage failure costs only offline reading.
    const saveTask = createThrottledTask(() => {
      if (isSessionActive()) storage.saveQueries().catch(console.warn);
    }, SAVE_DELAY_MS);
    const unsubscribe = queryClient.getQueryCache().subscribe(({ type }) => {
      if (type === "updated" || type === "removed") saveTask.schedule();
    });
    storage
      .restoreQueries()
      .catch(console.warn)
      .finally(() => setIsRestored(true));

    return () => {
      unsubscribe();
      saveTask.flush();
    };
  }, [queryClient, userId, isSessionActive]);

  return <QueryClientProvider client={queryClient}>{isRestored && children}</QueryClientProvider>;
}

function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: {
        staleTime: 30_000,
        // Data that no screen shows must remain for offline reading.
        gcTime: Infinity,
        retry: false,
        refetchOnReconnect: "always",
        refetchOnWindowFocus: "always",
      },
      // Mutations must fail offline; the default networkMode, "online", queues them.
      mutations: { networkMode: "always", gcTime: Infinity },
    },
  });
}
