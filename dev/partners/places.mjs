import { readFileSync } from "node:fs";
import { parse } from "csv-parse/sync";

const cities = parse(readFileSync(new URL("cities.csv", import.meta.url)), { columns: true });

function placeIn(row, mode) {
  const cityCode = `IN${row.flight.slice(0, 3)}`;
  const cells = { ...row, bus: `${cityCode}|${row.bus}`, hotel: `${cityCode}|${row.city}` };
  const [code, name, lat, lng] = cells[mode].split("|");
  const [aliases, areas] = [row.aliases.split("|"), row.areas.split("|")];
  // People also know a city by its airport's code.
  return {
    code,
    name,
    city: row.city,
    lat: Number(lat),
    lng: Number(lng),
    aliases: [...aliases, cityCode.slice(2)],
    areas
  };
}

export const placesFor = (mode) => cities.map((row) => placeIn(row, mode));

export const findPlace = (mode, code) => placesFor(mode).find((place) => place.code === code);
