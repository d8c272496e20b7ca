const BATCH_SIZE = 1000;

export async function* inBatches<Row>(
  rows: AsyncIterable<Row> | Iterable<Row>,
): AsyncGenerator<Row[]> {
  const batch: Row[] = [];

  for await (const row of rows) {
    batch.push(row);
    if (batch.length === BATCH_SIZE) yield batch.splice(0);
  }
  yield batch;
}
