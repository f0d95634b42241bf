import { spawnSync } from "node:child_process";
import { mkdtempSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";
import { expect, it, onTestFinished } from "vitest";
import { readTrace } from "../traceFile.mjs";

const FIX = { lat: 12.97, lng: 77.59, at: Date.parse("2027-01-19T18:30:05Z"), accuracy: null };

it.each([
  "time,lat,lng\n2027-01-20T00:00:05+05:30,12.97,77.59",
  "\ufeffTrip of Asha\r\n\r\nLongitude; Latitude ;Time;Accuracy (m)\r\n;;;\r\n77,59;12,97;19.01.2027 18:30:05;\r\n",
  '"TIME"\t"LAT"\t"LON"\n"1/19/27 6:30:05 PM"\t12.97\t77.59',
  'time,lat,lng\n"Jan 19, 2027 18:30:05+00",12.97,77.59',
  `time,lat,lng\n${FIX.at},12.97,77.59`,
  `time,lat,lng\n${FIX.at / 1000},12.97,77.59`
])("reads %j", (text) => expect(readTrace(text)).toEqual([FIX]));

it.each([
  ["when,lat,lng\n1,2,3", "no header"],
  ["time,lat,lng\n", "no fixes"],
  ["time,lat,lng\n\n2027-01-19 18:30,12.97,77.59", /line 3: .* with seconds/],
  ["time,lat,lng\n2027-02-30 18:30:00,12.97,77.59", "line 2"],
  ["time,lat,lng\n2027-01-19 18:30:05,129.7,77.59", 'line 2: "129.7" is not a valid lat'],
  ["time,lat,lng\n01/02/2027 23:59:55,12.97,77.59\n02/02/2027 00:00:05,12.97,77.59", "day or its month first"]
])("names what is wrong with %j", (text, cause) => expect(() => readTrace(text)).toThrow(cause));

it("trip:meter prints a line for each good file and fails for a bad one, with no database", () => {
  const folder = mkdtempSync(path.join(tmpdir(), "payana-trace-"));
  onTestFinished(() => rmSync(folder, { recursive: true }));
  const rows = [0, 1, 2].map((minute) => `2027-01-09 18:3${minute}:00,${12.97 + minute * 0.005},77.59`);
  writeFileSync(path.join(folder, "trip.csv"), ["time,lat,lng", ...rows].join("\n"));

  const script = path.join(import.meta.dirname, "../../../scripts/meterTrip.mjs");
  const options = { cwd: folder, env: {}, encoding: "utf8" };
  expect(spawnSync(process.execPath, [script, "lost.csv", "trip.csv"], options)).toMatchObject({
    status: 1,
    stdout: '{"file":"trip.csv","metres":1112}\n',
    stderr: "lost.csv: there is no such file.\n"
  });
});
