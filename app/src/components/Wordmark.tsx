import type { ReactElement } from 'react';
import { Text } from './Text';

interface WordmarkProps {
  name: string;
  variant?: 'wordmark' | 'subject';
  className?: string;
}

/** The workshop's name, with its last word in the accent colour. */
export function Wordmark({ name, variant = 'wordmark', className }: WordmarkProps): ReactElement {
  const lastWord = name.lastIndexOf(' ') + 1;
  return (
    <Text variant={variant} heading={1} numberOfLines={2} className={className}>
      {name.slice(0, lastWord)}
      <Text variant={variant} tone="accent">
        {name.slice(lastWord)}
      </Text>
    </Text>
  );
}
