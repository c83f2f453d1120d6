import { parseArgs } from "node:util";
import * as z from "zod";
import { simulate } from "./run";
import { SABOTAGES } from "./world";

const USAGE = `Usage: npm run simulate -- [--seed N] [--runs N] [--break ${SABOTAGES.join("|")}]`;

const wholeNumber = z
  .string()
  .regex(/^\d{1,9}$/)
  .transform(Number);
const optionsSchema = z.object({
  seed: wholeNumber.default(1),
  runs: wholeNumber.pipe(z.number().min(1)).default(50),
  break: z.enum(SABOTAGES).optional(),
});

function readOptions() {
  const text = { type: "string" } as const;
  try {
    return optionsSchema.parse(
      parseArgs({ options: { seed: text, runs: text, break: text } }).values,
    );
  } catch {
    console.error(USAGE);
    process.exit(2);
  }
}

const options = readOptions();
let [failed, accepted] = [0, 0];
for (let seed = options.seed; seed < options.seed + options.runs; seed++) {
  try {
    accepted += (await simulate(seed, options.break)).length;
  } catch (error) {
    failed++;
    console.log(`seed ${seed}:`, options.runs === 1 ? error : String(error).split("\n")[0]);
  }
}
console.log(`${accepted} accepted changes accounted for`);
console.log(`${options.runs - failed} passed, ${failed} failed`);
process.exitCode = failed > 0 ? 1 : 0;
