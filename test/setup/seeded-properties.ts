import { configureGlobal } from "fast-check";

// `SEED=7 RUNS=5000 npm test` tries other inputs, and more of them.
configureGlobal({
  seed: Number(process.env.SEED ?? 20270108),
  numRuns: Number(process.env.RUNS ?? 100),
});
