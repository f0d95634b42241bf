import { rentalPackages } from "./rides.js";

/** `Taxi to Nexus Mall`, `Driver to Mysuru` or `Rental from MG Road`. */
export const rideTitle = (t, { kind, pickup, destination }) =>
  t(`ride:title.${destination ? kind : "rental"}`, { place: (destination ?? pickup).label });

function kindParts(t, { kind, bookingType, vehicleClass, rentalPackage, tripWay, transmission, hours }) {
  if (kind === "driverHire")
    return [t(`ride:transmission.${transmission}`), t("common:hours", { value: hours })];
  return [
    t(`ride:vehicleClass.${vehicleClass}`),
    rentalPackage
      ? t("ride:rentalPackage", rentalPackages[rentalPackage])
      : t(`ride:bookingType.${bookingType}`),
    tripWay && t(`ride:tripWay.${tripWay}`)
  ];
}

/** `SUV · Outstation · Round trip`, `Mini · 8 h / 80 km` or `Automatic · 4 h`. */
export const rideKindLine = (t, ride) => kindParts(t, ride).filter(Boolean).join(" · ");
