import { t } from '../../i18n';
import { confirm } from '../../store/confirm';

export function confirmRemoval(action: string, message: string): Promise<boolean> {
  return confirm({ title: action, message, confirmLabel: t('garage.confirmRemoval'), danger: true });
}
