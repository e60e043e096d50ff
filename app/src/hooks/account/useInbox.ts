import type { Page } from '@tuning/core/api/fields';
import type { Notice } from '@tuning/core/api/notices';
import { useEffect, useState } from 'react';
import { call } from '../../api/client';
import { useOnline } from '../useOnline';
import { usePagedQuery, type PagedQuery } from '../usePagedQuery';
import { useWrite } from '../useWrite';

interface Inbox {
  query: PagedQuery<Page<Notice>>;
  /** Whether a notice was unread when this visit first showed it. */
  isNew: (notice: Notice) => boolean;
}

/** The inbox. While it is `visible`, what it shows counts as read, and keeps its mark until it closes. */
export function useInbox(visible: boolean): Inbox {
  const query = usePagedQuery({
    queryKey: ['notices'],
    fetchPage: (cursor) => call('GET /notices', { query: { cursor } }),
  });
  const online = useOnline();
  const [newIds, setNewIds] = useState<string[]>([]);
  const unreadIds = (query.data?.items ?? []).filter(({ read }) => !read).map(({ id }) => id);
  const { mutate: markRead } = useWrite('POST /notices/read', {
    onSuccess: () => setNewIds((earlier) => [...earlier, ...unreadIds]),
  });

  const [upToId] = unreadIds;
  useEffect(() => {
    if (visible && online && upToId) markRead({ body: { upToId } });
  }, [visible, online, upToId, markRead]);

  return { query, isNew: ({ id, read }) => !read || newIds.includes(id) };
}
