import type { PriceCategory } from '@tuning/core/api/priceItems';
import type { BookingStatus } from '@tuning/core/bookingStates';
import type { Tone } from '../../theme/tones';
import type { IconName } from '../Icon';

export const statusLooks: Record<BookingStatus, { tone: Tone; icon: IconName }> = {
  requested: { tone: 'accent', icon: 'hourglass-half' },
  confirmed: { tone: 'good', icon: 'check' },
  rejected: { tone: 'bad', icon: 'ban' },
  in_progress: { tone: 'live', icon: 'tools' },
  completed: { tone: 'info', icon: 'flag-checkered' },
  cancelled: { tone: 'neutral', icon: 'times' },
};

export const categoryIcons: Record<PriceCategory, IconName> = {
  stage1: 'microchip',
  stage2: 'tachometer-alt',
  stage3: 'fire-alt',
  alarm_reset: 'exclamation-triangle',
  check: 'clipboard-check',
  other: 'wrench',
};
