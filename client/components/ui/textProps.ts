import type { FormikProps } from "formik";

type TextName<Values> = keyof {
  [Name in keyof Values as Values[Name] extends string ? Name : never]: Name;
} &
  keyof Values &
  string;

/** Binds a text field to a form. Its message waits for the first try at submitting. */
export function textProps<Values>(form: FormikProps<Values>, name: TextName<Values>) {
  const { value, error } = form.getFieldMeta<string>(name);
  return {
    value,
    error: form.submitCount > 0 ? error : undefined,
    onChangeText: (text: string) => void form.setFieldValue(name, text),
    onSubmitEditing: () => void (form.isSubmitting || form.submitForm()),
  };
}
