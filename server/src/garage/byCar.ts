/** Sorts rows that one query read for many cars, and gives a look-up by car id. */
export function byCar<Row extends { carId: string | null }>(rows: readonly Row[]): (carId: string) => Row[] {
  const groups = new Map<string | null, Row[]>();
  for (const row of rows) {
    const group = groups.get(row.carId);
    if (group) group.push(row);
    else groups.set(row.carId, [row]);
  }
  return (carId) => groups.get(carId) ?? [];
}
