import type { ReactElement } from 'react';
import { View } from 'react-native';
import { t } from '../i18n';
import { cx } from '../utils/cx';
import { Card } from './Card';

/** One grey shape, sized by its classes. */
export function Bone({ className }: { className: string }): ReactElement {
  return <View className={cx('rounded-badge bg-muted/20 web:motion-safe:animate-pulse', className)} />;
}

/** Stands in for rows that are on their way. */
export function Skeleton({ rows = 3 }: { rows?: number }): ReactElement {
  return (
    <View accessible role="progressbar" aria-label={t('common.loading')} className="gap-3">
      {Array.from({ length: rows }, (_, index) => (
        <Card key={index} className="flex-row items-center">
          <Bone className="mr-1 h-10 w-10" />
          <View className="flex-1 gap-2">
            <Bone className="h-3.5 w-3/5" />
            <Bone className="h-3 w-2/5" />
          </View>
        </Card>
      ))}
    </View>
  );
}
