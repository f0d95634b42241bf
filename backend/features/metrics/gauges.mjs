import { Gauge } from "prom-client";
import {
  countDueJobs,
  countOpenRides,
  findJobDelays,
  findOldestEmergency,
  findTimerDelay
} from "./queries.mjs";

// Each `read` gives rows of labels and a value.
const gauges = {
  database_waiting: {
    help: "Queries waiting for a connection in this process",
    read: async (db) => [{ value: db.waiting() }]
  },
  open_rides: { help: "Rides that have not ended", labelNames: ["status"], read: countOpenRides },
  ride_timer_delay_seconds: { help: "How late the latest ride timer is", read: findTimerDelay },
  emergency_wait_seconds: { help: "The longest wait of an SOS for staff", read: findOldestEmergency },
  jobs_pending: {
    help: "Jobs due within a minute, or being retried",
    labelNames: ["kind"],
    read: countDueJobs
  },
  job_delay_seconds: { help: "The longest wait of a due job", labelNames: ["kind"], read: findJobDelays }
};

export function addGauges({ clock, db, log }, register) {
  for (const [name, { read, ...description }] of Object.entries(gauges)) {
    new Gauge({
      ...description,
      name: `payana_${name}`,
      registers: [register],
      async collect() {
        try {
          const rows = await read(db, clock.now());
          this.reset();
          for (const { value, ...labels } of rows) this.set(labels, value ?? 0);
        } catch (err) {
          // The process's own figures matter most while the database is away.
          log.warn({ err, gauge: name }, "gauge not read");
        }
      }
    });
  }
}
