import type { JobLine } from '@tuning/core/api/jobs';
import { formatMoney } from '@tuning/core/format';
import type { ReactElement } from 'react';
import { LinkRow } from '../../components/LinkRow';
import { Text } from '../../components/Text';
import { t } from '../../i18n';

export function LineRow({ line }: { line: JobLine }): ReactElement {
  return (
    <LinkRow
      variant="bare"
      icon={line.kind === 'part' ? 'cog' : 'wrench'}
      tone="neutral"
      title={line.description}
      subtitle={t(`jobs.lineKinds.${line.kind}`)}
      trailing={<Text variant="strong">{formatMoney(line.amountCents)}</Text>}
    />
  );
}
