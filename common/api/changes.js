import { io } from "socket.io-client";

/**
 * Hears `{topic, id}` whenever something of this rider's or staff member's changes. It carries no
 * data: the listener asks the API again. Returns the function that stops listening.
 */
export function listenForChanges({ baseUrl, role, token, onChange }) {
  const { origin, pathname } = new URL(baseUrl);
  const socket = io(origin, {
    path: `${pathname}/socket`,
    transports: ["websocket"],
    auth: { role, token },
    forceNew: true
  });
  socket.on("changed", onChange);
  return () => socket.close();
}
