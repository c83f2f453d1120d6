import type { RhythmSettings } from "@family-trail/core";
import { useFormik } from "formik";
import { useRef, useState } from "react";
import { Keyboard, type ScrollView, type View } from "react-native";
import { useAnimatedRef } from "react-native-reanimated";
import { useLeaveGuard } from "@/hooks/useLeaveGuard";

interface EditorForm<Values> {
  initialValues: Values;
  validate: (values: Values) => Record<string, string>;
  /** Call `allowLeaving` before navigating away. */
  onSave: (values: Values, allowLeaving: () => void, opened: Values) => void;
}

/** A field without an anchor is at the top of its form. */
const topOf = (view?: View | null) =>
  new Promise<number>((resolve) => (view ? view.measure((_x, y) => resolve(y)) : resolve(0)));

/** What the editors add to formik: the leave guard, calm errors, and scrolling to the first one. */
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
    onSubmit: async (values): Promise<void> => onSave(values, allowLeaving, opened),
  });
  const liftGuard = useLeaveGuard(formik.dirty);
  // The form stays on screen while it slides away, and must not be saved again then.
  const isLeaving = useRef(false);
  function allowLeaving() {
    isLeaving.current = true;
    liftGuard();
  }
  const scrollRef = useAnimatedRef<ScrollView>();
  const anchors = useRef(new Map<string, View | null>());
  const errors = validate(formik.values);

  async function scrollToFirst(fields: string[]) {
    const tops = await Promise.all(fields.map((field) => topOf(anchors.current.get(field))));
    if (tops.length > 0) scrollRef.current?.scrollTo({ y: Math.min(...tops) });
  }

  type Name = keyof Values & string;
  // A rhythm is one value of the form, with an error for each of its settings.
  type Faulted = Name | keyof RhythmSettings;
  return {
    values: formik.values,
    opened,
    dirty: formik.dirty,
    scrollRef,
    allowLeaving,
    setValues: formik.setValues,
    set<Field extends Name>(field: Field, value: Values[Field]) {
      void formik.setFieldValue(field, value);
    },
    /** A field is not faulted before it has been typed in or a save has been tried. */
    errorOf(field: Faulted, typed = false): string | undefined {
      return typed || formik.submitCount > 0 ? errors[field] : undefined;
    },
    /** Spread on a direct child of the screen, so that a failed save can scroll to it. */
    anchor: (...fields: Faulted[]) => ({
      ref: (view: View | null) => fields.forEach((field) => anchors.current.set(field, view)),
    }),
    save() {
      Keyboard.dismiss();
      void scrollToFirst(Object.keys(errors));
      if (!formik.isSubmitting && !isLeaving.current) void formik.submitForm();
    },
  };
}

export type EditorFormOf<Values extends object> = ReturnType<typeof useEditorForm<Values>>;
