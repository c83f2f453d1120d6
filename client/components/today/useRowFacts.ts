import { type Row, type ShownRow, useRow } from "./useRow";

export type RowFacts = ShownRow;

export const useRowFacts = (row: Row): RowFacts | null => useRow(row)[0];
