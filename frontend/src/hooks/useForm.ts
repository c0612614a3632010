import { useFormik, type FormikConfig, type FormikErrors, type FormikProps, type FormikValues } from 'formik';

interface FormOptions<Values> extends Pick<FormikConfig<Values>, 'initialValues' | 'onSubmit'> {
  validate(values: Values): FormikErrors<Values>;
}

/** A Formik form whose errors are derived during the render. Formik's own validation renders each keystroke twice. */
export function useForm<Values extends FormikValues>(options: FormOptions<Values>): FormikProps<Values> {
  const form = useFormik({ ...options, validateOnChange: false, validateOnBlur: false });
  const errors = options.validate(form.values);
  return { ...form, errors, isValid: Object.keys(errors).length === 0 };
}
