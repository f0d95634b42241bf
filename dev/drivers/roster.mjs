import { randomInt } from "node:crypto";
import { seatsByClass, transmissions } from "@payana/common/rides.js";

/** Marks the simulated drivers, so that one registered by hand is left alone. */
export const SIMULATED_ID = "de000000-0000-4000-8000-";

const names = [
  "Ravi Kumar",
  "Imran Pasha",
  "Manjunath Gowda",
  "Suresh Babu",
  "Anthony D'Souza",
  "Harpreet Singh",
  "Venkatesh Murthy"
];
const models = {
  auto: "Bajaj RE",
  micro: "Maruti Alto",
  mini: "Maruti Swift",
  prime: "Honda City",
  suv: "Toyota Innova"
};

export const newDriverId = () => SIMULATED_ID + randomInt(1e11, 1e12);

/** A companion record that follows from the id alone, so that a driver is the same after a restart. */
export function driverRecord(id, { vehicleClass, now, photosUrl }) {
  const number = Number(id.slice(-6));
  const name = names[number % names.length];
  return {
    name,
    phone: `+919000${id.slice(-6)}`,
    photoUrl: `${photosUrl}/${number}.svg`,
    rating: (45 + (number % 5)) / 10,
    faceVerifiedAt: now,
    // No bank has this handle, so nobody is paid by mistake.
    paymentQrPayload: `upi://pay?pa=driver${number}@example&pn=${encodeURIComponent(name)}`,
    vehicle: vehicleClass && {
      id,
      plate: `KA 0${1 + (number % 5)} AB ${1000 + (number % 9000)}`,
      model: models[vehicleClass],
      vehicleClass,
      seats: seatsByClass[vehicleClass]
    },
    transmissions: vehicleClass ? [] : transmissions,
    experienceYears: 4 + (number % 15)
  };
}
