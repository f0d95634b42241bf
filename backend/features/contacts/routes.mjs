import { contactForm } from "@payana/common/support.js";
import * as z from "zod";
import { createOnce } from "../../http/idempotency.mjs";
import { route } from "../../http/route.mjs";
import { idParams } from "../../http/schemas.mjs";
import { found } from "../../refusal.mjs";
import { addContact } from "./contacts.mjs";
import { deleteContact, findContact, listContacts } from "./queries.mjs";

const contact = z.object({ id: z.string(), userId: z.string(), name: z.string(), phone: z.string() });

export function addContactRoutes(api, services) {
  const { db } = services;

  api.get(
    "/me/contacts",
    route("rider", "The rider's trusted contacts", { gives: z.object({ contacts: z.array(contact) }) }),
    async ({ actor }) => ({ contacts: await listContacts(db, actor.id) })
  );

  api.post(
    "/me/contacts",
    route("rider", "Add a trusted contact", { body: contactForm, gives: contact }),
    (request) =>
      createOnce(services, request, {
        create: (tx, id) => addContact(tx, { ...request.body, id, userId: request.actor.id }),
        read: async (tx, id) => found(await findContact(tx, id))
      })
  );

  api.delete(
    "/me/contacts/:id",
    route("rider", "Remove a trusted contact", { params: idParams }),
    async ({ actor, params }) => found(await deleteContact(db, params.id, actor.id))
  );
}
