import { act } from "@testing-library/react-native";
import { EventEmitter } from "node:events";
import type { LiveEvents } from "../../../src/api/generated";

class FakeSocket extends EventEmitter {
  connected = true;

  onAny(listener: (name: string, payload: unknown) => void) {
    this.on("anyEvent", listener);
  }

  disconnect() {
    this.connected = false;
  }
}

/** Stands in for the Socket.IO server. A socket starts connected, without a `connect` event. */
export function createFakeSocketServer() {
  let socket = new FakeSocket();
  return {
    createSocket: () => (socket = new FakeSocket()),
    emitEvent: <Name extends keyof LiveEvents>(name: Name, payload: LiveEvents[Name]) =>
      act(async () => {
        socket.emit("anyEvent", name, payload);
        socket.emit(name, payload);
      }),
    setConnected: (isConnected: boolean) =>
      act(async () => {
        socket.connected = isConnected;
        socket.emit(isConnected ? "connect" : "disconnect", "transport close");
      }),
  };
}
