import { useForm, useStore } from '@tanstack/react-form';
import { useLayoutEffect, useRef, useState } from 'react';
import type { TextInput } from 'react-native';
import { ApiError } from '../../api/errors';
import { t } from '../../i18n';
import { reportCrash } from '../../services/crashReports';
import type { FieldProps } from '../Field';
import { readForm, type Errors, type FormRules, type Held, type Inputs, type Read } from './readForm';
import { useLeaveGuard } from './useLeaveGuard';

interface FormOptions<Fields extends Inputs, Body> extends FormRules<Fields, Body> {
  /** Sends the request and may then navigate. What it throws is shown; `false` means that nothing was saved. */
  onSubmit: (body: Body) => unknown;
  /** False where leaving loses nothing, as when a draft is kept. */
  askBeforeLeaving?: boolean;
}

type TextName<Fields extends Inputs> = keyof Fields &
  { [Name in keyof Fields]: string extends Held<Fields>[Name] ? Name : never }[keyof Fields] &
  string;

export interface SchemaForm<Fields extends Inputs> {
  /** Props for a Field. */
  text: (name: TextName<Fields>) => Partial<FieldProps>;
  /** Props for any other control. */
  bind: <Name extends keyof Fields & string>(
    name: Name,
  ) => {
    value: Held<Fields>[Name];
    onChange: (value: Held<Fields>[Name]) => void;
    error: string | undefined;
  };
  set: <Name extends keyof Fields & string>(name: Name, value: Held<Fields>[Name]) => void;
  /** As typed. */
  values: Held<Fields>;
  /** As read, for a live preview. */
  read: Read<Fields>;
  errors: Errors;
  /** A fault that belongs to no field. */
  error: string | undefined;
  dirty: boolean;
  submitting: boolean;
  submit: () => void;
}

/** The server's messages by field; `photoUrls.2` belongs to `photoUrls`. */
function errorsOf(failure: unknown): Errors {
  if (!(failure instanceof ApiError)) {
    if (failure instanceof Error) reportCrash(failure);
    return { '': t('common.form.failed') };
  }
  const byField = Object.entries(failure.fields).map(([path, message]) => [path.split('.')[0], message]);
  return byField.length > 0 ? Object.fromEntries(byField) : { '': failure.message };
}

/** A form whose fields hold what was typed and whose rules are the route's. Errors show from the first submit on. */
export function useSchemaForm<Fields extends Inputs, Body>(
  options: FormOptions<Fields, Body>,
): SchemaForm<Fields> {
  const { fields, askBeforeLeaving = true } = options;
  const initial: Record<string, unknown> = Object.fromEntries(
    Object.entries(fields).map(([name, field]) => [name, field.initial]),
  );
  const [refusal, setRefusal] = useState<Errors>({});
  // Not state: the guard reads `saved` during the very navigation that follows a save.
  const [memory] = useState(() => new Map<'saved', string>());
  const [textInputs] = useState(() => new Map<string, TextInput | null>());

  const focusFirst = (errors: Errors): void =>
    textInputs.get(Object.keys(fields).find((name) => name in errors) ?? '')?.focus();

  const form = useForm({
    defaultValues: initial,
    onSubmit: async ({ value }) => {
      const { errors, valid } = readForm(options, value as Held<Fields>);
      setRefusal({});
      if (!valid) return focusFirst(errors);
      try {
        if ((await options.onSubmit(valid.body)) !== false) memory.set('saved', JSON.stringify(value));
      } catch (failure) {
        const refused = errorsOf(failure);
        setRefusal(refused);
        focusFirst(refused);
      }
    },
  });
  const values = useStore(form.store, (state) => state.values) as Held<Fields>;
  const tried = useStore(form.store, (state) => state.submissionAttempts > 0);
  const submitting = useStore(form.store, (state) => state.isSubmitting);

  // A form may open on a stored copy. Fields left alone follow the fresh one, or a save would write the old back.
  const lastInitial = useRef(initial);
  useLayoutEffect(() => {
    for (const [name, fresh] of Object.entries(initial)) {
      const before = JSON.stringify(lastInitial.current[name]);
      if (before !== JSON.stringify(fresh) && before === JSON.stringify(form.state.values[name]))
        form.setFieldValue(name, fresh, { dontUpdateMeta: true });
    }
    lastInitial.current = initial;
  });

  const isDirty = (): boolean =>
    JSON.stringify(form.state.values) !== (memory.get('saved') ?? JSON.stringify(initial));
  useLeaveGuard(() => askBeforeLeaving && !form.state.isSubmitting && isDirty());

  const { read, errors: faults } = readForm(options, values);
  const errors = tried ? { ...refusal, ...faults } : {};

  const set = (name: string, value: unknown): void => {
    form.setFieldValue(name, value);
    setRefusal(({ [name]: _answered, ...rest }) => rest);
  };
  const submit = (): void => {
    if (!form.state.isSubmitting) void form.handleSubmit();
  };

  return {
    values,
    read,
    errors,
    error: Object.entries(errors).find(([name]) => !(name in fields))?.[1],
    dirty: isDirty(),
    submitting,
    set,
    submit,
    bind: (name) => ({ value: values[name], onChange: (value) => set(name, value), error: errors[name] }),
    text: (name) => ({
      ...fields[name]?.look?.(values[name]),
      value: String(values[name]),
      onChangeText: (text) => set(name, text),
      error: errors[name],
      ref: (textInput) => void textInputs.set(name, textInput),
    }),
  };
}
