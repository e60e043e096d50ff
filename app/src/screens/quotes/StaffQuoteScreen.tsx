import { quoteReplySchema, type StaffQuote } from '@tuning/core/api/quotes';
import { formatMoney } from '@tuning/core/format';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '../../components/Button';
import { SectionCard } from '../../components/Card';
import { Field } from '../../components/Field';
import { input } from '../../components/form/inputs';
import { SubmitButton } from '../../components/form/SubmitButton';
import { useSchemaForm } from '../../components/form/useSchemaForm';
import { LinkRow } from '../../components/LinkRow';
import { PickerField } from '../../components/PickerField';
import { QueryView } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { usePriceList } from '../../hooks/booking/usePriceList';
import { useStaffQuote } from '../../hooks/quotes/useQuotes';
import { useWrite } from '../../hooks/useWrite';
import { t } from '../../i18n';
import type { ScreenProps } from '../../navigation/types';
import { openPhone } from '../../services/otherApps';
import { toast } from '../../store/toast';
import { ReplyCard, RequestCard } from './QuoteParts';
import { InboxBadge } from './StaffQuotesScreen';

function Asker({ quote }: { quote: StaffQuote }): ReactElement {
  const { customerName, customerPhone, carPlate: plate, carYear: year, carHp: hp } = quote;
  return (
    <>
      <LinkRow
        title={quote.carName}
        subtitle={t('quotes.reply.customer', { plate, year, hp })}
        trailing={<InboxBadge quote={quote} />}
      >
        <Text>{customerName}</Text>
      </LinkRow>
      {customerPhone !== null && (
        <Button
          small
          variant="secondary"
          icon="phone"
          label={t('quotes.reply.call', { phone: customerPhone })}
          onPress={() => openPhone(customerPhone)}
        />
      )}
    </>
  );
}

export function StaffQuoteScreen({ route, navigation }: ScreenProps<'StaffQuote'>): ReactElement {
  const { quoteId } = route.params;
  const query = useStaffQuote(quoteId);
  const services = usePriceList();
  const reply = useWrite('PATCH /staff/quotes/:id/reply');
  const { data } = query;
  const revise = data?.status === 'answered';
  const open = revise || data?.status === 'pending';

  const form = useSchemaForm({
    schema: quoteReplySchema,
    fields: {
      priceItemId: input.value(data?.priceItemId ?? ''),
      priceCents: input.money(data?.priceCents),
      durationHours: input.hours(data?.durationHours),
    },
    onSubmit: async (body) => {
      await reply.mutateAsync({ params: { id: quoteId }, body: { ...body, revise } });
      toast(t('quotes.reply.sent'));
      navigation.popTo('StaffQuotes');
    },
  });

  return (
    <Screen
      title={t('quotes.one')}
      footer={
        open && (
          <SubmitButton
            form={form}
            icon="paper-plane"
            label={t(revise ? 'quotes.reply.revise' : 'quotes.reply.submit')}
          />
        )
      }
    >
      <QueryView query={query}>
        {(quote) => (
          <>
            <Asker quote={quote} />
            <RequestCard quote={quote} />
            <ReplyCard quote={quote} />
          </>
        )}
      </QueryView>
      {open && (
        <SectionCard title={t('quotes.reply.title')}>
          <QueryView query={services}>
            {(items) => (
              <PickerField
                label={t('quotes.detail.service')}
                hint={t('quotes.reply.serviceHint')}
                options={items
                  .filter(({ active, bookable }) => active && bookable)
                  .map(({ id, name, priceFromCents }) => ({
                    value: id,
                    label: name,
                    detail: formatMoney(priceFromCents),
                  }))}
                {...form.bind('priceItemId')}
              />
            )}
          </QueryView>
          <View className="flex-row flex-wrap gap-3">
            <Field
              label={t('quotes.detail.price')}
              hint={t('quotes.reply.priceHint')}
              className="grow basis-[8rem]"
              {...form.text('priceCents')}
            />
            <Field
              label={t('quotes.reply.hours')}
              className="grow basis-[8rem]"
              {...form.text('durationHours')}
            />
          </View>
        </SectionCard>
      )}
    </Screen>
  );
}
