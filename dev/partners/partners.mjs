import { existsSync, readFileSync, writeFileSync } from "node:fs";
import Fastify from "fastify";
import { createOrderDesk } from "./orders.mjs";
import { paymentPage } from "./paymentPage.mjs";
import { picture } from "./pictures.mjs";
import { placesFor } from "./places.mjs";
import { createStock } from "./stock.mjs";

// Their stock overlaps at different prices, as real sellers' does.
const sellers = [
  {
    id: "sarathi",
    name: "Sarathi Tickets",
    modes: ["flight", "bus", "train"],
    markup: 0,
    sells: (slot, mode) => mode !== "flight" || slot % 3 === 0
  },
  {
    id: "pankh",
    name: "Pankh Travel",
    modes: ["flight", "hotel"],
    markup: 0,
    sells: (slot) => slot % 3 === 1
  },
  { id: "raahi", name: "Raahi Trips", modes: ["flight", "bus", "hotel"], markup: 40_00, sells: () => true }
];

const keyOf = (id) => `development-only-${id}-key`;

function callsOf(stock, desk) {
  return {
    locations: ["GET", "/locations", ({ query }) => ({ locations: placesFor(query.mode) })],
    search: ["POST", "/search", ({ body }) => ({ results: stock.search(body) })],
    price: ["POST", "/price", ({ body }) => ({ result: stock.price(body.optionId) })],
    order: ["PUT", "/orders/:id", ({ params, body }) => desk.order(params.id, body)],
    status: ["GET", "/orders/:id", ({ params }) => desk.status(params.id)],
    cancellation: ["GET", "/orders/:id/cancellation", ({ params }) => desk.cancellation(params.id)],
    cancel: ["POST", "/orders/:id/cancel", ({ params, body }) => desk.cancel(params.id, body.refund)]
  };
}

/**
 * Three invented partners that speak docs/travel-partners.md over HTTP. With an `ordersFile` they
 * remember their orders from one start to the next. A phone needs a `host` that it can reach.
 */
export async function startPartners({ clock, ordersFile, host = "127.0.0.1", port = 0 }) {
  const server = Fastify({ forceCloseConnections: true });
  const orders = new Map(ordersFile && existsSync(ordersFile) ? JSON.parse(readFileSync(ordersFile)) : []);
  const address = (path) => `${server.listeningOrigin}/${path}`;
  let interceptors = {};

  function serve({ id, name, ...seller }) {
    const stock = createStock(seller, () => address("pictures"));
    const desk = createOrderDesk({
      clock,
      orders,
      stock,
      paymentUrl: (order) => address(`${id}/pay/${order}`)
    });

    for (const [call, [method, path, respond]] of Object.entries(callsOf(stock, desk))) {
      async function handler(request, reply) {
        if (request.headers.authorization !== `Bearer ${keyOf(id)}`) return reply.code(401).send();
        const answer = () => respond(request);
        return interceptors[call] ? interceptors[call]({ partnerId: id, answer, reply }) : answer();
      }
      server.route({ method, url: `/${id}${path}`, handler });
    }

    server.all(`/${id}/pay/:order`, ({ method, params, query }, reply) => {
      if (method === "POST") desk.answerPayment(params.order, query.paid === "yes");
      reply.type("text/html").send(paymentPage(name, desk.status(params.order)));
    });
  }

  server.addContentTypeParser("application/x-www-form-urlencoded", (request, body, done) => done(null));
  if (ordersFile)
    server.addHook("onResponse", async () => writeFileSync(ordersFile, JSON.stringify([...orders])));
  sellers.forEach(serve);
  server.get("/pictures/:scene/:variant.png", async ({ params }, reply) => {
    reply.type("image/png").header("cache-control", "max-age=3600");
    return picture(params.scene, Number(params.variant));
  });
  await server.listen({ host, port });

  const named = sellers.map(({ id, name, modes }) => ({ id, name, modes, url: address(id), key: keyOf(id) }));
  return {
    settings: { TRAVEL_PARTNERS: JSON.stringify(named) },
    orders,
    /** Answers calls by name, as in `{search: ({partnerId, answer, reply}) => …}`, until it is called again. */
    intercept(handlers = {}) {
      interceptors = handlers;
    },
    close: () => server.close()
  };
}
