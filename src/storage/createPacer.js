const SLICE_MS = 40;

// Keeps the screen alive through long work. The work awaits `pace(share)` with
// each share of the whole that it has just done.
export const createPacer = onProgress => {
  let done = 0;
  let sliceEnd = Date.now() + SLICE_MS;
  return async share => {
    done += share;
    if (Date.now() < sliceEnd) return;
    onProgress(Math.min(done, 1));
    await new Promise(resolve => setTimeout(resolve, 0));
    sliceEnd = Date.now() + SLICE_MS;
  };
};
