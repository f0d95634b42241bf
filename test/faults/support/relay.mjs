import { once } from "node:events";
import net from "node:net";

/** A TCP relay on loopback in front of the server at `targetUrl`. It simulates network failures. */
export async function startRelay(targetUrl, defaultPort) {
  const { hostname, port } = new URL(targetUrl);
  const sockets = new Set();

  function trackSocket(socket) {
    sockets.add(socket);
    return socket.on("error", () => {}).on("close", () => sockets.delete(socket));
  }

  function forwardConnection(caller) {
    const target = trackSocket(net.connect({ host: hostname, port: port || defaultPort, noDelay: true }));
    for (const [from, to] of [
      [caller, target],
      [target, caller]
    ]) {
      const endPeer = () => to.end();
      from.on("close", endPeer).once("blackholed", () => from.off("close", endPeer).unpipe());
      from.pipe(to);
    }
  }

  let handleConnection = forwardConnection;
  const server = net.createServer({ noDelay: true }, (caller) => handleConnection(trackSocket(caller)));
  await once(server.listen(0, "127.0.0.1"), "listening");

  function disconnect() {
    handleConnection = (caller) => caller.destroy();
    sockets.forEach(handleConnection);
  }

  return {
    url: Object.assign(new URL(targetUrl), { host: `127.0.0.1:${server.address().port}` }).href,
    disconnect,
    /** Drops all traffic without closing any socket. Connections open now stay dead after `restore`. */
    blackhole() {
      handleConnection = () => {};
      for (const socket of sockets) socket.emit("blackholed");
    },
    /** Passes each new connection to `handler(socket)` instead. */
    intercept: (handler) => (handleConnection = handler),
    restore: () => (handleConnection = forwardConnection),
    close() {
      disconnect();
      server.close();
    }
  };
}
