import { MAX_STARS } from '@tuning/core/api/reviews';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { FieldFrame } from '../../components/FieldFrame';
import { Icon } from '../../components/Icon';
import { Tappable } from '../../components/Tappable';
import { t } from '../../i18n';

const COUNTS = Array.from({ length: MAX_STARS }, (_, index) => index + 1);

function Star({ lit, size }: { lit: boolean; size: number }): ReactElement {
  return (
    <View className={lit ? undefined : 'opacity-50'}>
      <Icon name="star" size={size} tone={lit ? 'accent' : 'muted'} />
    </View>
  );
}

export function Stars({ stars }: { stars: number }): ReactElement {
  return (
    <View accessible role="img" aria-label={t('jobs.review.stars', { count: stars })} className="flex-row">
      {COUNTS.map((count) => (
        <Star key={count} lit={count <= stars} size={14} />
      ))}
    </View>
  );
}

interface StarsFieldProps {
  /** 0 until one is chosen. */
  value: number;
  onChange: (stars: number) => void;
  error?: string;
}

export function StarsField({ value, onChange, error }: StarsFieldProps): ReactElement {
  const label = t('jobs.review.rating');
  return (
    <FieldFrame
      label={label}
      error={error}
      aside={value > 0 ? t('jobs.review.stars', { count: value }) : undefined}
    >
      <View role="radiogroup" aria-label={label} className="flex-row">
        {COUNTS.map((count) => (
          <Tappable
            key={count}
            role="radio"
            aria-checked={count === value}
            label={t('jobs.review.stars', { count })}
            onPress={() => onChange(count)}
            className="flex-1 items-center justify-center rounded-input py-1"
          >
            <Star lit={count <= value} size={30} />
          </Tappable>
        ))}
      </View>
    </FieldFrame>
  );
}
