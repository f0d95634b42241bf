import { findRoad } from "./findRoad.mjs";

const [graphDir] = process.argv.slice(2);
const ignore = () => {};

process.on("message", async ({ id, points }) => {
  const answer = await findRoad(graphDir, points).then(
    (road) => ({ id, road }),
    (error) => ({ id, failure: error.message })
  );
  process.send(answer, ignore);
});

// The backend still needs routes while it shuts down. This process ends when the backend lets go of it.
for (const signal of ["SIGINT", "SIGTERM"]) process.on(signal, ignore);
