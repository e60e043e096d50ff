// A closed tab runs nothing.

export function defineBackgroundPoll(_poll: () => Promise<void>): void {}

export async function setBackgroundPoll(_wanted: boolean): Promise<void> {}
