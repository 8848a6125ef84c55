import type { LiveEvents } from "../../api/generated";
import { handleNewAlert, handleUpdatedAlert } from "../alertCache";
import { DEVICES_QUERY_KEY, handleUpdatedDevice } from "../deviceCache";
import { getReadingsQueryKey, handleNewReading } from "../environmentService";
import { HANDOVERS_QUERY_KEY } from "../handoverService";
import { SITES_QUERY_KEY } from "../siteService";
import { handleNewComment, handleNewUpdate } from "../updateCache";
import { ALL_QUERIES_KEY, type LiveEventContext } from "./LiveEventContext";

type LiveEventHandlers = {
  [Name in keyof LiveEvents]?: (payload: LiveEvents[Name], context: LiveEventContext) => void;
};

const LIVE_EVENT_HANDLERS: LiveEventHandlers = {
  "alert:new": handleNewAlert,
  "alert:updated": handleUpdatedAlert,
  "comment:new": handleNewComment,
  "device:deleted": (_, { scheduleRefetch }) => scheduleRefetch(DEVICES_QUERY_KEY),
  "device:updated": handleUpdatedDevice,
  "handover:updated": (_, { scheduleRefetch }) => scheduleRefetch(HANDOVERS_QUERY_KEY),
  "reading:new": handleNewReading,
  "site:updated": ({ id }, { scheduleRefetch }) => {
    scheduleRefetch(SITES_QUERY_KEY);
    scheduleRefetch(getReadingsQueryKey(id));
  },
  "update:new": handleNewUpdate,
  // A change of role or sites can change every response.
  "user:updated": (_, { scheduleRefetch }) => scheduleRefetch(ALL_QUERIES_KEY),
};

/** Updates the query cache. An event that only a newer server knows is ignored. */
export function handleLiveEvent<Name extends keyof LiveEvents>(
  name: Name,
  payload: LiveEvents[Name],
  context: LiveEventContext,
): void {
  LIVE_EVENT_HANDLERS[name]?.(payload, context);
}
