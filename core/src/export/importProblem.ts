import type * as z from "zod/mini";
import { EXPORT_FORMAT, EXPORT_VERSION } from "./exportWire";

export type ImportProblemCode =
  "not_an_export" | "export_too_new" | "export_damaged" | "export_too_large" | "not_an_adult";

/** Why no family can be started from a file. The message names the place, and quotes no text. */
export class ImportProblem extends Error {
  constructor(
    readonly code: ImportProblemCode,
    message: string,
  ) {
    super(message);
  }
}

export const notAnExport = () =>
  new ImportProblem("not_an_export", "This is not a Family Trail export in UTF-8.");

export const damagedAt = (place: string, what: string) =>
  new ImportProblem("export_damaged", `${place}: ${what}.`);

export function checkHeading(field: unknown, value: unknown): void {
  if (field === "format" && value !== EXPORT_FORMAT) throw notAnExport();
  if (field !== "version" || value === 1 || value === EXPORT_VERSION) return;
  if (!Number.isInteger(value) || Number(value) < 1) throw notAnExport();
  throw new ImportProblem("export_too_new", "A newer release made this export. Update first.");
}

export function readAt<Row>(place: string, schema: z.ZodMiniType<Row>, value: unknown): Row {
  const { success, data, error } = schema.safeParse(value);
  if (success) return data;
  const path = (error.issues[0]?.path ?? []).map((key) => `.${String(key).slice(0, 40)}`);
  throw damagedAt(place + path.join(""), "missing or not valid");
}
