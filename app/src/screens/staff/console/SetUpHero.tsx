import type { ReactElement } from 'react';
import { Hero } from '../../../components/Hero';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { t } from '../../../i18n';

export function SetUpHero(): ReactElement {
  const navigation = useAppNavigation();
  return (
    <Hero
      gradient="violet"
      icon="store"
      eyebrow={t('staff.console.setUp.eyebrow')}
      title={t('staff.console.setUp.title')}
      subtitle={t('staff.console.setUp.message')}
      onPress={() => navigation.navigate('StaffSettings')}
    />
  );
}
