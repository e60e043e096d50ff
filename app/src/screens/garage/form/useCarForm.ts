import { newCarSchema, type Car, type Fuel, type Gearbox } from '@tuning/core/api/cars';
import type { Media } from '@tuning/core/api/media';
import { fromHp } from '@tuning/core/power';
import { readPower } from '@tuning/core/typed';
import { input, type Input } from '../../../components/form/inputs';
import { useSchemaForm, type SchemaForm } from '../../../components/form/useSchemaForm';
import { photosInput } from '../../../components/media/photosInput';
import { confirmMileage } from '../../../hooks/garage/confirmMileage';
import { useNewCar } from '../../../hooks/garage/useNewCar';
import { useToday } from '../../../hooks/useToday';
import { useWrite } from '../../../hooks/useWrite';
import { t } from '../../../i18n';
import { toast } from '../../../store/toast';

export const POWER_UNITS = ['hp', 'kw', 'ps'] as const;
export type TypedPowerUnit = (typeof POWER_UNITS)[number];

type Typed = Input<string, string>;
type Figure = Input<string, number | null>;
type Chosen<Value> = Input<Value, Value>;

type CarFields = Record<
  'make' | 'model' | 'plate' | 'nickname' | 'engine' | 'colour' | 'vin' | 'purchaseDate' | 'notes',
  Typed
> &
  Record<'year' | 'stockHp' | 'stockTorqueNm' | 'odometerKm', Figure> & {
    fuel: Chosen<Fuel>;
    gearbox: Chosen<Gearbox | ''>;
    photoUrls: Input<Media[], string[]>;
  };

export type CarForm = SchemaForm<CarFields>;

/** Typed in any unit, held in hp, and shown in all three. */
function powerIn(unit: TypedPowerUnit, initial: number | undefined): Figure {
  return {
    ...input.power(initial),
    read: (typed) => (typed.trim() === '' ? { ok: true, value: null } : readPower(typed, unit)),
    look: (typed) => {
      const hp = readPower(typed, unit);
      const hint = hp.ok
        ? t('garage.form.converted', {
            hp: hp.value,
            kw: Math.round(fromHp(hp.value, 'kw')),
            ps: Math.round(fromHp(hp.value, 'ps')),
          })
        : t('garage.form.powerHint');
      return { inputMode: 'numeric', hint };
    },
  };
}

function carFields(car: Car | undefined, unit: TypedPowerUnit): CarFields {
  return {
    make: input.text(car?.make),
    model: input.text(car?.model),
    year: input.whole(car?.year),
    plate: input.capitals(car?.plate),
    fuel: input.value(car?.fuel ?? 'petrol'),
    stockHp: powerIn(unit, car?.stockHp),
    photoUrls: photosInput(car?.photos),
    nickname: input.text(car?.nickname),
    engine: input.text(car?.engine),
    gearbox: input.value(car?.gearbox ?? ''),
    colour: input.text(car?.colour),
    stockTorqueNm: input.torque(car?.stockTorqueNm),
    vin: input.capitals(car?.vin),
    odometerKm: input.odometer(car?.odometerKm),
    purchaseDate: input.text(car?.purchaseDate),
    notes: input.text(car?.notes),
  };
}

export function useCarForm(car: Car | undefined, unit: TypedPowerUnit, onSaved: (car: Car) => void): CarForm {
  const today = useToday();
  const add = useNewCar('POST /cars');
  const edit = useWrite('PATCH /cars/:id', { onSuccess: () => toast(t('garage.form.saved')) });
  return useSchemaForm({
    schema: newCarSchema,
    fields: carFields(car, unit),
    toBody: (read) => ({
      ...read,
      gearbox: read.gearbox || null,
      purchaseDate: read.purchaseDate || null,
    }),
    onSubmit: async (body) => {
      if (!car) return onSaved(await add.mutateAsync({ body }));
      // A mileage that was left alone is not a new reading.
      const odometerKm = body.odometerKm === car.odometerKm ? undefined : body.odometerKm;
      if (odometerKm != null && !(await confirmMileage(car.id, { date: today, odometerKm }))) return false;
      return onSaved(await edit.mutateAsync({ params: { id: car.id }, body: { ...body, odometerKm } }));
    },
  });
}
