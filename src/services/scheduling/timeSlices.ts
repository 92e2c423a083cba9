const TIME_SLICE_MS = 12

/** Maps `items` like `Array.map`, but yields to touches and rendering about once a frame. */
export async function mapInTimeSlices<Item, Result>(
  items: readonly Item[],
  mapItem: (item: Item) => Result
): Promise<Result[]> {
  const results: Result[] = []
  let sliceEndMs = Date.now() + TIME_SLICE_MS
  for (const item of items) {
    results.push(mapItem(item))
    if (Date.now() > sliceEndMs) {
      await new Promise<void>((resolve) => setTimeout(resolve, 0))
      sliceEndMs = Date.now() + TIME_SLICE_MS
    }
  }
  return results
}
