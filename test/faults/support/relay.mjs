import { once } from "node:events";
import net from "node:net";

/** A TCP relay on loopback in front of the server at `targetUrl`. It fails in the ways that a network does. */
export async function startRelay(targetUrl, usualPort) {
  const { hostname, port } = new URL(targetUrl);
  const sockets = new Set();

  function track(socket) {
    sockets.add(socket);
    return socket.on("error", () => {}).on("close", () => sockets.delete(socket));
  }

  function passOn(caller) {
    const target = track(net.connect({ host: hostname, port: port || usualPort, noDelay: true }));
    for (const [from, to] of [
      [caller, target],
      [target, caller]
    ]) {
      const follow = () => to.end();
      from.on("close", follow).once("silenced", () => from.off("close", follow).unpipe());
      from.pipe(to);
    }
  }

  let greet = passOn;
  const server = net.createServer({ noDelay: true }, (caller) => greet(track(caller)));
  await once(server.listen(0, "127.0.0.1"), "listening");

  function cut() {
    greet = (caller) => caller.destroy();
    sockets.forEach(greet);
  }

  return {
    url: Object.assign(new URL(targetUrl), { host: `127.0.0.1:${server.address().port}` }).href,
    cut,
    /** Neither side hears of it, and connections that are open now never carry another byte. */
    silence() {
      greet = () => {};
      for (const socket of sockets) socket.emit("silenced");
    },
    /** Gives each new connection to `speak(socket)` instead. */
    impersonate: (speak) => (greet = speak),
    restore: () => (greet = passOn),
    close() {
      cut();
      server.close();
    }
  };
}
