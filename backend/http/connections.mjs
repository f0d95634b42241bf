const GRACE_MS = 10_000;

/** On closing, requests in flight get time to finish. Node alone would wait for ever on a silent connection. */
export function endConnectionsOnClose(http) {
  const sockets = new Set();
  http.server.on("connection", (socket) => {
    sockets.add(socket);
    socket.once("close", () => sockets.delete(socket));
  });

  http.addHook("preClose", async () => {
    for (const socket of sockets) if (socket.bytesRead === 0) socket.destroy();
    setTimeout(() => sockets.forEach((socket) => socket.destroy()), GRACE_MS).unref();
  });
}
