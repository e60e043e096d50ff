import type { ReactElement } from 'react';
import { Screen } from '../../components/Screen';
import { Wordmark } from '../../components/Wordmark';
import { useWorkshop } from '../../hooks/useWorkshop';

export function HomeScreen(): ReactElement {
  const workshop = useWorkshop().data;
  return <Screen>{workshop && <Wordmark name={workshop.name} variant="subject" />}</Screen>;
}
