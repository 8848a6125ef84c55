import { createContext } from "react";
import { useRequiredContext } from "../hooks/useRequiredContext";
import type { SessionApi } from "./createSessionApi";
import type { Client } from "./generated/client";

export const SessionApiContext = createContext<SessionApi | null>(null);

export function useSessionApi(): SessionApi {
  return useRequiredContext(SessionApiContext, "SessionApiContext");
}

export function useApiClient(): Client {
  return useSessionApi().client;
}
