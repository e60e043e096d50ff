import type { RouteKey } from '@tuning/core/api/routes';
import { randomId } from '../services/randomId';
import { accountStorage } from '../store/accountStorage';
import { request, resolveRoute, type AnyInput } from './client';
import { isRefusal } from './errors';

const STORAGE_KEY = 'unanswered-writes';
const REMEMBERED_WRITES = 50;

interface UnansweredWrite {
  /** What the write is about. A later write with the same subject replaces it. */
  subject: string;
  content: string;
  key: string;
}

function unanswered(): UnansweredWrite[] {
  return JSON.parse(accountStorage.getItem(STORAGE_KEY) ?? '[]');
}

function remember(writes: UnansweredWrite[]): Promise<void> {
  return accountStorage.setItem(STORAGE_KEY, JSON.stringify(writes.slice(-REMEMBERED_WRITES)));
}

/**
 * Sends a write under an idempotency key. The key is stored before the request leaves and dropped at a
 * definite answer, so the same write sent again, even after a restart, takes effect once.
 */
export async function sendOnce<Answer>(route: RouteKey, input: AnyInput = {}): Promise<Answer> {
  const { method, path } = resolveRoute(route, input.params);
  const files = Object.values(input.files ?? {}).map(({ name, size }) => [name, size]);
  const content = JSON.stringify([method, path, input.query, input.body, files]);
  // Each POST creates its own record. Other writes to one address overwrite each other: after "on"
  // (unanswered) and "off", a second "on" is a new write and must not be answered from the first.
  const subject = method === 'POST' ? content : path;
  const key = unanswered().find((write) => write.content === content)?.key ?? randomId();
  await remember([...unanswered().filter((write) => write.subject !== subject), { subject, content, key }]);

  const forget = (): Promise<void> => remember(unanswered().filter((write) => write.key !== key));
  try {
    const answer = await request<Answer>(route, input, { idempotencyKey: key });
    await forget();
    return answer;
  } catch (error) {
    if (isRefusal(error)) await forget();
    throw error;
  }
}
