import type { Tier } from '@tuning/core/tiers';
import type { IconName } from '../../components/Icon';
import type { GradientName } from '../../theme/tokens';

export const tierLooks: Record<Tier, { icon: IconName; gradient: GradientName; tone: 'white' | 'night' }> = {
  standard: { icon: 'medal', gradient: 'slate', tone: 'white' },
  gold: { icon: 'crown', gradient: 'amber', tone: 'night' },
  black: { icon: 'gem', gradient: 'carbon', tone: 'white' },
};
