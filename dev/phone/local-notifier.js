import { i18n } from "@/text/i18n";
import { queryClient } from "@/services/query-client";

const wording = {
  en: {
    driverAssigned: ({ driver }) => ({ title: "Driver assigned", body: `${driver.name} took your ride.` }),
    otp: ({ otp }) => ({ title: "Your trip OTP", body: `Give ${otp} to the driver when you are seated.` })
  },
  hi: {
    driverAssigned: ({ driver }) => ({ title: "ड्राइवर मिल गया", body: `${driver.name} ने आपकी राइड ली है।` }),
    otp: ({ otp }) => ({ title: "आपका ट्रिप OTP", body: `बैठने के बाद ड्राइवर को ${otp} बताएँ।` })
  }
};

/** A Notifier without a push service: it speaks when a ride that the app is showing gets a driver. */
export function createLocalNotifier() {
  const handlers = new Set();
  const otps = new Map();
  let stopWatching;

  function notice(ride) {
    const isNews = otps.has(ride.id) && ride.otp && ride.otp !== otps.get(ride.id);
    const types = otps.get(ride.id) ? ["otp"] : ["driverAssigned", "otp"];
    otps.set(ride.id, ride.otp);
    if (!isNews) return;
    for (const type of types) {
      const message = { type, bookingId: ride.id, ...(wording[i18n.language] ?? wording.en)[type](ride) };
      handlers.forEach((handler) => handler(message));
    }
  }

  return {
    async register() {
      stopWatching?.();
      stopWatching = queryClient.getQueryCache().subscribe(({ query: { queryKey, state } }) => {
        if (queryKey[0] === "bookings" && state.data?.pickup) notice(state.data);
      });
    },
    onMessage(handler) {
      handlers.add(handler);
      return () => handlers.delete(handler);
    }
  };
}
