import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, screen, waitFor } from '@testing-library/react-native';
import { execFileSync } from 'node:child_process';
import { Platform, ScrollView, Share, TextInput } from 'react-native';
import { registerCSS, setupAllComponents } from 'react-native-css-interop/test';
import { z } from 'zod';
import { fill, findButton, openApp, press, startShop } from './support';
import { input } from '../src/components/form/inputs';
import { readForm } from '../src/components/form/readForm';
import type { t } from '../src/i18n';
import { useTheme } from '../src/theme/useTheme';

/** Compiles the classes as the bundler does for a phone, since a browser reads the same ones differently. */
function loadPhoneStyles() {
  const css = execFileSync(
    process.execPath,
    [require.resolve('tailwindcss/lib/cli'), '--input', 'global.css'],
    {
      env: { ...process.env, NATIVEWIND_OS: Platform.OS },
      stdio: 'pipe',
    },
  );
  setupAllComponents();
  registerCSS(css.toString(), { inlineRem: 16 });
}

test("the phone's styles give both themes their colours, and every control on Home 44 dp", async () => {
  loadPhoneStyles();
  const shop = await startShop();
  const customer = await shop.customer();
  await shop.book(customer);
  await openApp('/', { as: customer });
  await findButton(/Next booking/);
  const selector = await findButton(/^Selected car/);

  expect(selector).toHaveStyle({ flexDirection: 'row', paddingLeft: 14 });
  expect(screen.getByText('Volkswagen Golf GTI')).toHaveStyle({
    color: 'rgba(226, 232, 240, 1)',
    fontSize: 14,
    lineHeight: 20,
  });
  for (const control of [...screen.getAllByRole('button'), ...screen.getAllByRole('tab')]) {
    expect(control.props.style.minHeight).toBeGreaterThanOrEqual(44);
  }
  await act(async () => useTheme.getState().setTheme('light'));
  expect(screen.getByText('Volkswagen Golf GTI')).toHaveStyle({ color: 'rgba(17, 24, 39, 1)' });
});

test("the invitation goes to the phone's share sheet", async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: Share.sharedAction });
  const customer = await (await startShop()).customer();
  await openApp('/invite', { as: customer });
  await press('Share');
  expect(share).toHaveBeenCalledWith({ message: expect.stringContaining(customer.user.referralCode) });
});

test("a form takes its day from the phone's picker, and asks before it is left", async () => {
  const shop = await startShop();
  await openApp('/staff/track-day-form', { as: shop.staff });
  for (const [label, text] of Object.entries({
    Title: 'Open pit',
    Circuit: 'Imola',
    Places: '12',
    Price: '572,69',
  })) {
    await fill(label, text);
  }
  await press('Save');
  await screen.findByText('Correct what is marked in red.');
  await press('Date: Choose');
  const picker =
    Platform.OS === 'ios'
      ? screen.UNSAFE_getByType(DateTimePicker).props
      : jest.mocked(DateTimePickerAndroid.open).mock.lastCall![0];
  await act(async () => picker.onValueChange({}, new Date(2099, 2, 29, 23, 30)));
  await findButton('Date: 29 Mar 2099');
  await press('Back');
  await press('Keep editing');
  await press('Save');

  await waitFor(async () =>
    expect((await shop.staff.call('GET /track-days')).items).toMatchObject([
      { date: expect.stringContaining('2099-03-29T09:00'), priceCents: 57_269 },
    ]),
  );
});

test('when the keyboard shortens a form, iOS is told to scroll to the focused field', async () => {
  await openApp('/car-form', { as: await (await startShop()).customer() });
  await screen.findByLabelText('Plate');
  const measureLayout = (_: unknown, report: (...box: number[]) => void) => report(16, 600, 358, 48);
  const focused = jest
    .spyOn(TextInput.State, 'currentlyFocusedInput')
    .mockReturnValue({ measureLayout } as never);
  const scrollTo = jest.mocked(ScrollView.prototype.scrollTo);
  const form = screen.UNSAFE_getAllByType(ScrollView).at(-1)!;
  const shortenTo = (height: number) => form.props.onLayout?.({ nativeEvent: { layout: { height } } });

  shortenTo(700);
  shortenTo(380);
  expect(scrollTo.mock.calls).toEqual(Platform.OS === 'ios' ? [[{ y: 300, animated: false }]] : []);
  focused.mockRestore();
});

test('an empty field clears its value where the schema allows that, and is otherwise left out', () => {
  const schema = z.object({
    mileage: z.int().nullish(),
    credits: z.int().optional(),
    email: z.email().optional(),
    year: z.int('Needed'),
  });
  const fields = {
    mileage: input.odometer(),
    credits: input.money(),
    email: input.email(),
    year: input.whole(),
  };
  const empty = { mileage: ' ', credits: '', email: '', year: '' };

  expect(readForm({ schema, fields }, { ...empty, year: '2020' }).valid).toEqual({
    body: { mileage: null, year: 2020 },
  });
  expect(readForm({ schema, fields }, { ...empty, credits: '-5' }).errors).toEqual({
    credits: 'An amount cannot be negative',
    year: 'Needed',
  });
});

test.each([0, 5, 100, 57_269, 123_400])('a prefilled %i cents is read back the same', (cents) => {
  const field = input.money(cents);
  expect(field.read(field.initial)).toEqual({ ok: true, value: cents });
});

test('plurals work without Intl.PluralRules, which Hermes lacks', () => {
  const missing = jest.replaceProperty(globalThis, 'Intl', {} as typeof Intl);
  jest.isolateModules(() => {
    const translate: typeof t = require('../src/i18n').t;
    expect([1, 2].map((count) => translate('home.trackDays.placesLeft', { count }))).toEqual([
      '1 place left',
      '2 places left',
    ]);
  });
  missing.restore();
});
