import type { RouteKey } from '@tuning/core/api/routes';
import { MINUTE_MS } from '@tuning/core/timeLimits';
import { randomId } from '../services/randomId';
import { accountStorage } from '../store/accountStorage';
import { request, resolveRoute, type AnyInput } from './client';
import { isRefusal } from './errors';

const STORAGE_KEY = 'unanswered-writes';
const REMEMBERED_WRITES = 50;
/** Time enough to restart the app and fill the form in again. Later, the same write is meant as a new one. */
const RETRY_WITHIN_MS = 15 * MINUTE_MS;

interface UnansweredWrite {
  /** What the write is about. A later write with the same subject replaces it. */
  subject: string;
  /** The kind of record, such as `/cars` or `/staff/slots`. */
  area: string;
  content: string;
  key: string;
  sentAt: number;
}

const inFlight = new Set<string>();

function unanswered(): UnansweredWrite[] {
  return JSON.parse(accountStorage.getItem(STORAGE_KEY) ?? '[]');
}

function remember(writes: UnansweredWrite[]): Promise<void> {
  return accountStorage.setItem(STORAGE_KEY, JSON.stringify(writes.slice(-REMEMBERED_WRITES)));
}

/**
 * Sends a write under an idempotency key. The key is stored before the request leaves and dropped at a
 * definite answer, so the same write sent again, even after a restart, takes effect once. It counts as
 * sent again only from the same screen, opened at `openedAt`, or from one opened soon after the last try.
 */
export async function sendOnce<Answer>(route: RouteKey, input: AnyInput, openedAt: number): Promise<Answer> {
  const { method, path } = resolveRoute(route, input.params);
  const files = Object.values(input.files ?? {}).map(({ name, size }) => [name, size]);
  const content = JSON.stringify([method, path, input.query, input.body, files]);
  // Each POST creates its own record. Other writes to one address overwrite each other: after "on"
  // (unanswered) and "off", a second "on" is a new write and must not be answered from the first.
  const subject = method === 'POST' ? content : path;
  const area = path.split('/', path.startsWith('/staff/') ? 3 : 2).join('/');
  const earlier = unanswered().find(
    (write) => write.content === content && write.sentAt > openedAt - RETRY_WITHIN_MS,
  );
  const key = earlier?.key ?? randomId();
  inFlight.add(key);
  const others = unanswered().filter((write) => write.subject !== subject);
  await remember([...others, { subject, area, content, key, sentAt: Date.now() }]);

  try {
    const answer = await request<Answer>(route, input, { idempotencyKey: key });
    // This write may have undone an earlier one, and the screens now show what became of those.
    const settled = (write: UnansweredWrite): boolean =>
      write.key === key || (write.area === area && !inFlight.has(write.key));
    await remember(unanswered().filter((write) => !settled(write)));
    return answer;
  } catch (error) {
    if (isRefusal(error)) await remember(unanswered().filter((write) => write.key !== key));
    throw error;
  } finally {
    inFlight.delete(key);
  }
}
