import { useNotices } from '../hooks/useNotices';
import { useOpenLink } from '../hooks/useOpenLink';
import { t } from '../i18n';
import { toast } from '../store/toast';

/** Draws nothing. It belongs inside the navigation container, while someone is signed in. */
export function NoticeWatcher(): null {
  const open = useOpenLink();
  useNotices({
    open,
    announce: ({ title, body, link }) =>
      toast(t('account.notifications.toast', { title, body }), { tone: 'info', onPress: () => open(link) }),
  });
  return null;
}
