const SLICE_BUDGET_MS = 12

/** Calls `callback` for each item, and yields to the event loop whenever a slice's budget is spent. */
export async function forEachInSlices(items, callback) {
  let sliceStartMs = Date.now()

  for (const item of items) {
    callback(item)

    if (Date.now() - sliceStartMs >= SLICE_BUDGET_MS) {
      await new Promise((resolve) => setTimeout(resolve, 0))
      sliceStartMs = Date.now()
    }
  }
}
