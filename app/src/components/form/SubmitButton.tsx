import type { ReactElement } from 'react';
import { View } from 'react-native';
import { t } from '../../i18n';
import { Button, type ButtonProps } from '../Button';
import { Notice } from '../Notice';

interface SubmitButtonProps extends Partial<ButtonProps> {
  form: { error: string | undefined; submitting: boolean; submit: () => void };
}

/** Sends the form, and shows above itself a fault that belongs to no field. */
export function SubmitButton({ form, label = t('common.save'), ...button }: SubmitButtonProps): ReactElement {
  return (
    <View className="gap-2">
      {form.error !== undefined && <Notice tone="bad" message={form.error} />}
      <Button write label={label} loading={form.submitting} onPress={form.submit} {...button} />
    </View>
  );
}
