import { createHash, createHmac, randomBytes, randomInt, timingSafeEqual } from 'node:crypto';
import { existsSync, linkSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { CODE_ALPHABET } from '@tuning/core/text';

export const SECRET_FILE = 'secret';

/** A hash that only this workshop can compute. The purpose keeps one use from standing in for another. */
export type KeyedHash = (purpose: string, value: string) => string;

export const sha256 = (value: string): string => createHash('sha256').update(value).digest('base64url');

/** 256 random bits. */
export const randomToken = (): string => randomBytes(32).toString('base64url');

/** A code that people read out and type. */
export function randomCode(length: number): string {
  return Array.from({ length }, () => CODE_ALPHABET[randomInt(CODE_ALPHABET.length)]).join('');
}

export function sameSecret(a: string, b: string): boolean {
  const [left, right] = [Buffer.from(a), Buffer.from(b)];
  return left.length === right.length && timingSafeEqual(left, right);
}

function createSecretFile(file: string): void {
  const draft = `${file}.${randomToken()}`;
  writeFileSync(draft, randomToken(), { mode: 0o600, flush: true });
  try {
    // A link appears whole or not at all, so processes that start together agree on one secret.
    linkSync(draft, file);
  } catch (error) {
    if (!existsSync(file)) throw error;
  } finally {
    rmSync(draft);
  }
}

export function loadKeyedHash(dataDir: string): KeyedHash {
  const file = join(dataDir, SECRET_FILE);
  if (!existsSync(file)) createSecretFile(file);
  const secret = readFileSync(file);
  return (purpose, value) => createHmac('sha256', secret).update(`${purpose}:${value}`).digest('base64url');
}
