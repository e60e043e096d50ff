import { v7 } from 'uuid';

/** Milliseconds since 1970, UTC. */
export type Millis = number;

/** SQLite has no booleans. */
export type Bit = 0 | 1;

export const bit = (value: boolean): Bit => (value ? 1 : 0);

/** Ids sort in the order that they were made, which keeps inserts at the end of each index. */
export const newId = (): string => v7();
