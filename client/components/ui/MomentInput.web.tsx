import { useState, type CSSProperties } from "react";
import { fonts, radii, sizes, typeScale } from "@/constants/theme";
import { usePalette } from "@/hooks/usePalette";
import { browserTextScale } from "@/src/services/browserTextScale";
import type { MomentInputProps } from "./MomentInput";

/** The browser's own date and time inputs, whose values are already in the app's formats. */
export function MomentInput({ mode, label, value, min, max, onChange, onClear }: MomentInputProps) {
  const palette = usePalette();
  // A half-typed value reads as empty, and must not be overwritten while the field has focus.
  const [unfinished, setUnfinished] = useState(false);
  return (
    <input
      type={mode}
      aria-label={label}
      value={unfinished ? "" : (value ?? "")}
      min={min}
      max={mode === "date" ? (max ?? "9999-12-31") : undefined}
      onChange={({ target }) => {
        setUnfinished(target.value === "");
        if (target.value) onChange(target.value);
        else onClear?.();
      }}
      onBlur={() => setUnfinished(false)}
      style={{
        ...inputStyle,
        color: value ? palette.text : palette.secondary,
        colorScheme: palette.isDark ? "dark" : "light",
        outlineColor: palette.accent,
      }}
    />
  );
}

const inputStyle: CSSProperties = {
  flex: 1,
  minWidth: 0,
  minHeight: sizes.control - 2,
  padding: "0 10px 0 14px",
  border: "none",
  borderRadius: radii.sm,
  background: "none",
  fontFamily: fonts.regular,
  fontSize: typeScale.body.fontSize * Math.min(browserTextScale, 1.5),
};
