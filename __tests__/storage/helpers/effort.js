// `npm run test:full` runs the full counts, and `npm test` a quick share.
export const runs = (quick, full) => ({
  seed: Number(process.env.SEED ?? 20270104),
  numRuns: process.env.FULL_TESTS ? full : quick,
});

export const LONG_TIMEOUT = 30 * 60 * 1000;
