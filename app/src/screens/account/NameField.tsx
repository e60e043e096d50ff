import type { ReactElement } from 'react';
import { Field, type FieldProps } from '../../components/Field';
import { t } from '../../i18n';

export function NameField(props: Partial<FieldProps>): ReactElement {
  return <Field label={t('account.name')} autoComplete="name" autoCapitalize="words" {...props} />;
}
