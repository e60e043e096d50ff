import { MAX_PHOTOS } from '@tuning/core/api/fields';
import { MAX_DESCRIPTION_LENGTH, MIN_DESCRIPTION_LENGTH, newQuoteSchema } from '@tuning/core/api/quotes';
import { useState, type ReactElement } from 'react';
import { EmptyState } from '../../components/EmptyState';
import { Field } from '../../components/Field';
import { input } from '../../components/form/inputs';
import { useSchemaForm } from '../../components/form/useSchemaForm';
import { AttachmentsField } from '../../components/media/AttachmentsField';
import { photosInput } from '../../components/media/photosInput';
import { SubmitWithUploads } from '../../components/media/SubmitWithUploads';
import { PickerField } from '../../components/PickerField';
import { QueryView } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import { useSelectedCar } from '../../hooks/garage/useSelectedCar';
import { useWrite } from '../../hooks/useWrite';
import { t } from '../../i18n';
import type { ScreenProps } from '../../navigation/types';
import { toast } from '../../store/toast';

export function NewQuoteScreen({ route, navigation }: ScreenProps<'NewQuote'>): ReactElement {
  const { car: selected, cars: query } = useSelectedCar();
  const car = query.data?.find(({ id }) => id === route.params?.carId) ?? selected;
  const ask = useWrite('POST /quotes');
  const [uploading, setUploading] = useState(false);
  const form = useSchemaForm({
    schema: newQuoteSchema,
    fields: { carId: input.value(car?.id ?? ''), description: input.text(), photoUrls: photosInput() },
    onSubmit: async (body) => {
      const quote = await ask.mutateAsync({ body });
      toast(t('quotes.form.sent'));
      navigation.replace('Quote', { quoteId: quote.id });
    },
  });

  return (
    <Screen
      title={t('quotes.form.title')}
      footer={
        car && (
          <SubmitWithUploads
            form={form}
            uploading={uploading}
            icon="paper-plane"
            label={t('quotes.form.submit')}
          />
        )
      }
    >
      <QueryView query={query}>
        {(cars) =>
          cars.length === 0 ? (
            <EmptyState
              icon="car"
              title={t('quotes.form.noCarTitle')}
              message={t('quotes.form.noCarMessage')}
              action={{ label: t('quotes.form.addCar'), onPress: () => navigation.navigate('CarForm') }}
            />
          ) : (
            <>
              <PickerField
                label={t('quotes.form.car')}
                options={cars.map(({ id, name, plate }) => ({ value: id, label: `${name} · ${plate}` }))}
                {...form.bind('carId')}
              />
              <Field
                multiline
                label={t('quotes.form.description')}
                placeholder={t('quotes.form.placeholder')}
                hint={t('quotes.form.descriptionHint', { min: MIN_DESCRIPTION_LENGTH })}
                limit={MAX_DESCRIPTION_LENGTH}
                {...form.text('description')}
              />
              <AttachmentsField
                label={t('quotes.form.photos')}
                hint={t('quotes.form.photosHint', { max: MAX_PHOTOS })}
                onPendingChange={setUploading}
                {...form.bind('photoUrls')}
              />
            </>
          )
        }
      </QueryView>
    </Screen>
  );
}
