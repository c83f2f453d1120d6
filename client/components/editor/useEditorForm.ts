import { useFormik } from "formik";
import { useRef, useState } from "react";
import { Keyboard, type LayoutChangeEvent, type ScrollView } from "react-native";
import { useLeaveGuard } from "@/hooks/useLeaveGuard";

interface EditorForm<Values> {
  initialValues: Values;
  validate: (values: Values) => Record<string, string>;
  /** Call `allowLeaving` before navigating away. */
  onSave: (values: Values, allowLeaving: () => void) => void;
}

/** What both editors add to formik: the leave guard, calm errors, and scrolling to the first one. */
export function useEditorForm<Values extends object>({
  initialValues,
  validate,
  onSave,
}: EditorForm<Values>) {
  // Formik compares with the latest initial values; a sync must not make the form look edited.
  const [opened] = useState(initialValues);
  const formik = useFormik<Values>({
    initialValues: opened,
    validate,
    // Errors are worked out below on each render, which is never a keystroke behind.
    validateOnChange: false,
    onSubmit: async (values): Promise<void> => onSave(values, allowLeaving),
  });
  const allowLeaving = useLeaveGuard(formik.dirty);
  const scrollRef = useRef<ScrollView>(null);
  const tops = useRef(new Map<string, number>());
  const errors = validate(formik.values);

  type Name = keyof Values & string;
  return {
    values: formik.values,
    scrollRef,
    allowLeaving,
    setValues: formik.setValues,
    set<Field extends Name>(field: Field, value: Values[Field]) {
      void formik.setFieldValue(field, value);
    },
    /** A field is not faulted before it has been typed in or a save has been tried. */
    errorOf(field: Name, typed = false): string | undefined {
      return typed || formik.submitCount > 0 ? errors[field] : undefined;
    },
    /** Spread on a direct child of the screen, so that a failed save can scroll to it. */
    anchor: (...fields: Name[]) => ({
      onLayout: ({ nativeEvent }: LayoutChangeEvent) =>
        fields.forEach((field) => tops.current.set(field, nativeEvent.layout.y)),
    }),
    save() {
      Keyboard.dismiss();
      const faulty = Object.keys(errors).map((field) => tops.current.get(field) ?? 0);
      if (faulty.length > 0) scrollRef.current?.scrollTo({ y: Math.min(...faulty) });
      if (!formik.isSubmitting) void formik.submitForm();
    },
  };
}

export type EditorFormOf<Values extends object> = ReturnType<typeof useEditorForm<Values>>;
