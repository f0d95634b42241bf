import { parse } from "csv-parse/sync";
import { readTimes } from "./traceTimes.mjs";

const DELIMITERS = [",", ";", "\t", "|"];
const MOST_TITLE_LINES = 20;
const HEADINGS = {
  time: /^(time|timestamp|datetime|at)$/,
  lat: /^lat(itude)?$/,
  lng: /^(lng|lon|long|longitude)$/,
  accuracy: /^accuracym?$/
};

function columnsIn(line, delimiter) {
  const names = line.split(delimiter).map((name) => name.toLowerCase().replace(/[^a-z]/g, ""));
  const placeOf = (pattern) => names.findIndex((name) => pattern.test(name));
  return Object.fromEntries(Object.entries(HEADINGS).map(([name, pattern]) => [name, placeOf(pattern)]));
}

function findHeader(lines) {
  for (const [index, line] of lines.slice(0, MOST_TITLE_LINES).entries()) {
    for (const delimiter of DELIMITERS) {
      const columns = columnsIn(line, delimiter);
      if (Math.min(columns.time, columns.lat, columns.lng) >= 0)
        return { line: index + 1, delimiter, columns };
    }
  }
  throw new Error("no header names the columns time, lat and lng. Save it as CSV (UTF-8) with that header.");
}

function readRows(text) {
  const lines = text.split(/\r\n|\r|\n/);
  const { line, delimiter, columns } = findHeader(lines);
  const records = parse(lines.map((row, index) => (index < line ? "" : row)).join("\n"), {
    delimiter,
    info: true,
    trim: true,
    relax_column_count: true,
    skip_records_with_empty_values: true
  });
  return records.map(({ record, info }) => ({
    line: info.lines,
    ...Object.fromEntries(Object.entries(columns).map(([name, place]) => [name, record[place] ?? ""]))
  }));
}

function readNumber(row, name, most) {
  const number = Number(row[name].replace(",", ".") || NaN);
  if (Math.abs(number) <= most) return number;
  throw new Error(`line ${row.line}: "${row[name]}" is not a valid ${name}.`);
}

/** The fixes in a CSV with the columns `time`, `lat`, `lng` and perhaps `accuracy`. */
export function readTrace(text) {
  const rows = readRows(text);
  if (!rows.length) throw new Error("there are no fixes under the header.");
  const times = readTimes(rows);
  return rows.map((row, index) => ({
    lat: readNumber(row, "lat", 90),
    lng: readNumber(row, "lng", 180),
    at: times[index],
    accuracy: row.accuracy ? readNumber(row, "accuracy", Infinity) : null
  }));
}
