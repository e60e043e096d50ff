/** A route's URL. The longer form reads parameters that are not text. */
export type Path = string | { path: string; parse: Record<string, (text: string) => unknown> };

export type Paths<Routes> = Record<keyof Routes, Path>;
