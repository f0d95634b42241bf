import { networkInterfaces } from "node:os";
import getPort from "get-port";

export const LOOPBACK = "127.0.0.1";

const usualPorts = {
  api: Number(process.env.PORT) || 3000,
  web: 5173,
  phone: 8081,
  tools: 8025,
  partners: 8026
};

function lanAddress() {
  const found = Object.values(networkInterfaces())
    .flat()
    .find(({ family, internal }) => family === "IPv4" && !internal);
  if (!found) throw new Error("This computer is on no network that a phone could share. Leave out --lan.");
  return found.address;
}

/** Each server gets its usual port, or another if that is taken. */
export async function chooseAddresses({ lan }) {
  const host = lan ? lanAddress() : LOOPBACK;
  const ports = {};
  for (const [name, port] of Object.entries(usualPorts)) ports[name] = await getPort({ host, port });
  return { host, ports, urlOf: (name) => `http://${host}:${ports[name]}` };
}
