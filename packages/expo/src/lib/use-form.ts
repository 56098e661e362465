import { useFormik, type FormikErrors } from 'formik';
import { useEffect } from 'react';
import type { z } from 'zod';
import { getErrorMessage } from './errors';

type TextValues = Record<string, string>;

interface FormOptions<Values extends TextValues, Output> {
  schema: z.ZodType<Output>;
  initialValues: Values;
  /** Makes the first submission as soon as the values are valid, as for a pasted or linked code. */
  shouldAutoSubmit?: boolean;
  /** Receives the schema's output. The message of a thrown error is shown at the first field. */
  onSubmit: (values: Output) => Promise<void>;
}

interface FieldProps {
  value: string;
  error: string | undefined;
  onChangeText: (text: string) => void;
  onSubmitEditing: () => void;
}

interface Form<Values extends TextValues> {
  isDirty: boolean;
  isSubmitting: boolean;
  submit: () => void;
  getFieldProps: (name: keyof Values & string) => FieldProps;
}

/** Connects formik to a zod schema. */
export function useForm<Values extends TextValues, Output>({
  schema,
  initialValues,
  shouldAutoSubmit = false,
  onSubmit,
}: FormOptions<Values, Output>): Form<Values> {
  const formik = useFormik({
    initialValues,
    validate(values) {
      const errors: FormikErrors<TextValues> = {};
      for (const { path, message } of schema.safeParse(values).error?.issues ?? [])
        errors[String(path[0])] ??= message;
      return errors;
    },
    async onSubmit(values, { setFieldError }) {
      try {
        await onSubmit(schema.parse(values));
      } catch (error) {
        setFieldError(Object.keys(initialValues)[0], getErrorMessage(error));
      }
    },
  });

  const { handleSubmit } = formik;
  const isAutoSubmitDue =
    shouldAutoSubmit && formik.submitCount === 0 && schema.safeParse(formik.values).success;
  useEffect(() => {
    if (isAutoSubmitDue) handleSubmit();
  }, [isAutoSubmitDue, handleSubmit]);

  function submit(): void {
    if (!formik.isSubmitting) handleSubmit();
  }

  function getFieldProps(name: keyof Values & string): FieldProps {
    const { value, error, touched } = formik.getFieldMeta(name);
    return {
      value,
      error: touched ? error : undefined,
      onChangeText: (text) => void formik.setFieldValue(name, text, touched),
      onSubmitEditing: submit,
    };
  }

  return { isDirty: formik.dirty, isSubmitting: formik.isSubmitting, submit, getFieldProps };
}
