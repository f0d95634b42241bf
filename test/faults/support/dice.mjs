import { randomLcg } from "d3-random";
import fc from "fast-check";

/** Random numbers that repeat from run to run, unless SEED gives others. */
export const createDice = () => randomLcg(fc.readConfigureGlobal().seed);
