import { randomLcg } from "d3-random";
import fc from "fast-check";

/** A deterministic generator. The environment variable SEED overrides its seed. */
export const createRandom = () => randomLcg(fc.readConfigureGlobal().seed);
