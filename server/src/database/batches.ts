const ROWS_A_STATEMENT = 500;

/** Both databases limit how many values one statement may bind. With no rows, nothing is run. */
export async function inBatches<Row>(
  rows: readonly Row[],
  run: (batch: Row[]) => Promise<unknown>,
): Promise<void> {
  for (let start = 0; start < rows.length; start += ROWS_A_STATEMENT) {
    await run(rows.slice(start, start + ROWS_A_STATEMENT));
  }
}
