import { io } from "socket.io-client";
import { onTestFinished } from "vitest";

/** A connected socket, with the `changes` that it has heard. It fails if the server turns it away. */
export function openSocket({ url }, auth) {
  const socket = io(url, {
    path: "/api/socket",
    transports: ["websocket"],
    auth,
    forceNew: true,
    reconnection: false
  });
  const changes = [];
  socket.on("changed", (change) => changes.push(change));
  onTestFinished(() => socket.close());
  return new Promise((resolve, reject) =>
    socket.on("connect", () => resolve({ socket, changes })).on("connect_error", reject)
  );
}
