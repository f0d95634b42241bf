import QRCode from "qrcode";
import * as z from "zod";
import { idParams } from "../../http/schemas.mjs";
import { found } from "../../refusal.mjs";
import { sameSecret } from "../../secrets.mjs";
import { findRide } from "./queries.mjs";

export const isFareDue = (ride) => ride?.status === "completed" && !ride.paidAt && ride.driver;

const upiIdIn = (payload) =>
  /^upi:/i.test(payload) ? new URLSearchParams(payload.split("?")[1]).get("pa") : null;

/** An image view sends no bearer token, so the address carries its own key. */
export function paymentView({ config, secrets }, ride) {
  if (!isFareDue(ride)) return { qrUrl: null, upiId: null };
  return {
    qrUrl: `${config.publicUrl}/api/bookings/${ride.id}/qr.png?key=${secrets.digest("qr", ride.id)}`,
    upiId: upiIdIn(ride.driver.paymentQrPayload)
  };
}

export function addPaymentQrRoute(api, { db, secrets }) {
  api.get(
    "/bookings/:id/qr.png",
    {
      config: { access: "public" },
      schema: {
        summary: "The picture at a booking's qrUrl",
        params: idParams,
        querystring: z.object({ key: z.string() })
      }
    },
    async ({ params: { id }, query }, reply) => {
      const ride = sameSecret(query.key, secrets.digest("qr", id)) && (await findRide(db, id));
      found(isFareDue(ride));
      const picture = await QRCode.toBuffer(ride.driver.paymentQrPayload, { scale: 8, margin: 3 });
      return reply.type("image/png").header("cross-origin-resource-policy", "cross-origin").send(picture);
    }
  );
}
