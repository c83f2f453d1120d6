import { readFileSync } from "node:fs";
import { resolve } from "node:path";
import * as z from "zod";
import { playScenario, type Scenario } from "./play";

const fileSchema = z.array(
  z.object({
    name: z.string(),
    zone: z.string(),
    script: z.array(z.record(z.string(), z.unknown())),
  }),
);

function readScenarios(file: string): Scenario[] {
  // npm runs scripts in the project's root; the path is relative to where the user stood.
  const bytes = readFileSync(resolve(process.env.INIT_CWD ?? ".", file));
  const parsed = fileSchema.safeParse(JSON.parse(new TextDecoder().decode(bytes)));
  if (!parsed.success) throw new Error(z.prettifyError(parsed.error));
  return parsed.data;
}

const files = process.argv.slice(2);
if (files.length === 0) {
  console.error("Usage: npm run scenarios -- FILE...");
  process.exit(2);
}

let passed = 0;
let failed = 0;
for (const file of files) {
  try {
    for (const scenario of readScenarios(file)) {
      const mismatches = playScenario(scenario);
      for (const mismatch of mismatches) console.log(`${file}: ${scenario.name}: ${mismatch}`);
      if (mismatches.length) failed++;
      else passed++;
    }
  } catch (error) {
    console.log(`${file}: cannot be read: ${(error as Error).message}`);
    failed++;
  }
}
console.log(`${passed} passed, ${failed} failed`);
process.exitCode = failed ? 1 : 0;
