import { useCallback, useEffect, useState } from "react";
import { Linking } from "react-native";
import { useDependencies } from "../hooks/useDependencies";

export const LINK_PREFIX = "sitewarden://";

export type Destination = { type: "link"; path: string } | { type: "alert"; alertId: string };

export type PendingDestination = { destination: Destination | null; clearDestination: () => void };

/** Holds the latest opened deep link or notification until a signed-in navigator can show it. */
export function usePendingDestination(): PendingDestination {
  const { push } = useDependencies();
  const [destination, setDestination] = useState<Destination | null>(null);

  useEffect(() => push.onOpen((alertId) => setDestination({ type: "alert", alertId })), [push]);

  useEffect(() => {
    function handleUrl(url: string | null | undefined): void {
      if (!url?.startsWith(LINK_PREFIX)) return;
      setDestination({ type: "link", path: url.slice(LINK_PREFIX.length) });
    }
    void Linking.getInitialURL().then(handleUrl);
    const subscription = Linking.addEventListener("url", ({ url }) => handleUrl(url));
    return () => subscription.remove();
  }, []);

  return { destination, clearDestination: useCallback(() => setDestination(null), []) };
}
