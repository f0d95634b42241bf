import { Server } from "socket.io";
import { listen } from "./db/listen.mjs";

const CHANNEL = "changes";
const STAFF_ROOM = "staff";
const roomsByRole = new Map([
  ["rider", (rider) => [rider.id]],
  ["staff", (member) => [member.id, STAFF_ROOM]]
]);

// NOTIFY reaches every process, and only if the transaction commits.
const publish = (tx, message) => tx.notify(CHANNEL, JSON.stringify(message));

export const tellRider = (tx, userId, topic, id) => publish(tx, { room: userId, change: { topic, id } });
export const tellStaff = (tx, topic, id) => publish(tx, { room: STAFF_ROOM, change: { topic, id } });

/** Drops someone's sockets. Those whose session still holds connect again by themselves. */
export const dropSockets = (tx, actorId) => publish(tx, { room: actorId });

/** Sockets say only "this changed"; REST stays the source of truth. Returns the function that stops. */
export async function startRealtime(httpServer, { config, authenticators, log }) {
  const io = new Server(httpServer, {
    path: "/api/socket",
    transports: ["websocket"],
    serveClient: false,
    maxHttpBufferSize: 1000
  });
  // Releases each socket's HTTP request, as Socket.IO's guide on memory usage advises.
  io.engine.on("connection", (connection) => (connection.request = null));

  async function admit(socket) {
    const { role = "rider", token } = socket.handshake.auth;
    const actor = roomsByRole.has(role) && typeof token === "string" && (await authenticators[role](token));
    if (actor) socket.join(roomsByRole.get(role)(actor));
    return actor;
  }

  io.use((socket, next) =>
    admit(socket).then(
      (actor) => next(actor ? undefined : new Error("signedOut")),
      // Our own failure is no refusal: closing the transport makes the client try again.
      () => socket.conn.close()
    )
  );

  const stopListening = await listen({ config, log }, CHANNEL, ({ room, change }) => {
    if (change) return io.to(room).emit("changed", change);
    for (const id of io.sockets.adapter.rooms.get(room) ?? []) io.sockets.sockets.get(id)?.conn.close();
  });

  return async () => {
    io.engine.close();
    await stopListening();
  };
}
