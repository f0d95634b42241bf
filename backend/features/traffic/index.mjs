import { learnTraffic } from "./learning.mjs";

export const createFeature = (services) => ({
  jobs: { learnTraffic: { cron: "*/10 * * * *", work: () => learnTraffic(services) } }
});
