import type { ReactElement } from 'react';
import { View } from 'react-native';
import { t } from '../../i18n';
import { Button, type ButtonProps } from '../Button';
import { Notice } from '../Notice';
import { Text } from '../Text';
import type { Inputs } from './readForm';
import type { SchemaForm } from './useSchemaForm';

interface SubmitButtonProps extends Partial<ButtonProps> {
  form: Pick<SchemaForm<Inputs>, 'error' | 'errors' | 'submitting' | 'submit'>;
}

/** Sends the form, and shows above itself a fault that belongs to no field, or that a field has one: it may be out of view. */
export function SubmitButton({ form, label = t('common.save'), ...button }: SubmitButtonProps): ReactElement {
  return (
    <View className="gap-2">
      {form.error !== undefined ? (
        <Notice tone="bad" message={form.error} />
      ) : (
        Object.keys(form.errors).length > 0 && (
          <Text variant="secondary" tone="bad" className="text-center">
            {t('common.form.fixMarked')}
          </Text>
        )
      )}
      <Button write label={label} loading={form.submitting} onPress={form.submit} {...button} />
    </View>
  );
}
