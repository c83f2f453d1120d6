import type { Readable } from "node:stream";
import { setImmediate } from "node:timers/promises";
import {
  damagedAt,
  ImportProblem,
  MOST_EXPORT_BYTES,
  notAnExport,
  type ExportReader,
} from "@family-trail/core/export";
import { JSONParser } from "@streamparser/json";
import { errorCodeOf } from "../../lib/errors";

/** The longest stretch without the end of a row. Only a row is ever held whole. */
const MOST_ROW_BYTES = 500_000;

export const fileTooLarge = () =>
  new ImportProblem("export_too_large", `The file is larger than ${MOST_EXPORT_BYTES} bytes.`);

/** The API's own answer has its envelope around the export. */
const ENVELOPE = /^\s*\{\s*"success"/;

function parserFor(reader: ExportReader, opening: string, onRow: () => void): JSONParser {
  const [root, depth] = ENVELOPE.test(opening) ? ["$.data", 2] : ["$", 1];
  const parser = new JSONParser({ paths: [`${root}.*`, `${root}.*.*`], keepStack: false });
  parser.onValue = ({ key = "", value, parent, stack }) => {
    onRow();
    if (stack.length === depth) reader.takeField(key, value);
    else reader.takeRow(stack[depth]?.key, key, value);
    // The parser would keep a row until it has handed over the whole list too.
    if (Array.isArray(parent)) parent.pop();
    else if (parent) delete parent[key];
  };
  return parser;
}

/** Passes an uploaded export to the reader row by row, letting other requests in between. */
export async function streamExport(upload: Readable, reader: ExportReader): Promise<void> {
  const decoder = new TextDecoder("utf-8", { fatal: true });
  let parser: JSONParser | undefined;
  let [bytes, bytesAtLastRow] = [0, 0];
  try {
    for await (const chunk of upload.iterator({ destroyOnReturn: false })) {
      bytes += chunk.length;
      if (bytes > MOST_EXPORT_BYTES) throw fileTooLarge();
      if (bytes - bytesAtLastRow > MOST_ROW_BYTES) throw damagedAt("A row", "too long");
      const text = decoder.decode(chunk, { stream: true });
      parser ??= parserFor(reader, text, () => (bytesAtLastRow = bytes));
      parser.write(text);
      await setImmediate();
    }
    if (!parser?.isEnded) parser?.end();
  } catch (error) {
    // The rest is thrown away, since a caller who is still sending would not hear the answer.
    upload.resume();
    if (error instanceof ImportProblem) throw error;
    const isText = errorCodeOf(error) !== "ERR_ENCODING_INVALID_ENCODED_DATA";
    throw isText && bytesAtLastRow > 0
      ? damagedAt("The file", "cut short or not JSON")
      : notAnExport();
  }
}
