import type { Socket } from "socket.io-client";
import type { SessionApi } from "../../api/createSessionApi";
import type { LiveEvents } from "../../api/generated";
import type { AppDependencies } from "../../domain/dependencies/AppDependencies";

const MIN_RECONNECT_DELAY_MS = 500;
const RECONNECT_JITTER_MS = 2000;

type LiveSocket = Socket<{ [Name in keyof LiveEvents]: (payload: LiveEvents[Name]) => void }>;

/**
 * Connects, and keeps reconnecting until `closeSocket` is called. socket.io-client recovers from
 * transport failures by itself, but not from a refusal or disconnection by the server.
 */
export function openLiveSocket(
  api: SessionApi,
  createSocket: AppDependencies["createSocket"],
): { socket: LiveSocket; closeSocket: () => void } {
  let sentToken: string | undefined;
  let reconnectTimeout: ReturnType<typeof setTimeout> | undefined;

  const socket: LiveSocket = createSocket(api.apiUrl, {
    // The polling handshake fails when its requests reach different workers.
    transports: ["websocket"],
    forceNew: true,
    auth(sendCredentials) {
      sentToken = api.getAccessToken();
      sendCredentials({ token: sentToken });
    },
  });

  function scheduleReconnect(): void {
    const delayMs = MIN_RECONNECT_DELAY_MS + Math.random() * RECONNECT_JITTER_MS;
    reconnectTimeout = setTimeout(() => socket.connect(), delayMs);
  }

  socket.on("disconnect", (reason) => {
    if (reason === "io server disconnect") scheduleReconnect();
  });
  socket.on("connect_error", ({ message: errorCode }) => {
    if (socket.active) return;
    // A rejected refresh ends the session. After any other failure, the next refusal repeats it.
    if (errorCode !== "service_unavailable") api.refreshAccessToken(sentToken).catch(() => {});
    scheduleReconnect();
  });

  return {
    socket,
    closeSocket() {
      clearTimeout(reconnectTimeout);
      socket.disconnect();
    },
  };
}
