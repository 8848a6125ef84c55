import { once } from "node:events";
import { createServer, type AddressInfo } from "node:net";

/** Returns `port` if it is free and rejects otherwise. The default, 0, selects any free port. */
export async function getFreePort(port = 0): Promise<number> {
  const server = createServer().listen(port, "127.0.0.1");
  await once(server, "listening");
  const address = server.address() as AddressInfo;
  await once(server.close(), "close");
  return address.port;
}
