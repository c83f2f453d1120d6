import { changeSchema, FORMER_MEMBER, shiftDay } from "@family-trail/core";
import { GOAL, GUARDIAN, idOf, KID, ORGANIZER, TEEN } from "@family-trail/core/testing";
import fc from "fast-check";
import * as z from "zod";
import { TINY_JPEG } from "./pictures";

export const WILD_TODAY = "2027-03-01";
export const WILD_NOW = Date.parse(`${WILD_TODAY}T09:00Z`);

const mostly = (usual, rare, odds = 8) =>
  fc.oneof({ arbitrary: usual, weight: odds }, { arbitrary: rare, weight: 1 });
const oneOf = (values) => fc.constantFrom(...values);

const MEMBERS = [KID, KID, TEEN, TEEN, GUARDIAN, ORGANIZER, idOf("new")];
const GOALS = [GOAL, GOAL, idOf("goalb")];
const STEPS = ["Float", "Lifeguard", "stepa", "stepb", "stepc"].map(idOf);
const RESTS = ["resta", "restb"].map(idOf);
const ANY_ID = oneOf([...MEMBERS, ...GOALS, ...STEPS, ...RESTS, FORMER_MEMBER, idOf("family")]);
const idAmong = (ids) => mostly(oneOf(ids), ANY_ID, 30);

const DAY = mostly(
  oneOf([0, 0, 0, -1, -1, -2, -9, -40, 1, 2, 6, 35].map((days) => shiftDay(WILD_TODAY, days))),
  oneOf(["2000-01-01", "2000-01-03", "2024-02-29", "2099-12-25", "2099-12-31"]),
  4,
);
const TEXT = mostly(
  fc.string({ unit: "binary", minLength: 1, maxLength: 8 }),
  oneOf([
    "",
    " ",
    "\u0000",
    "\ud83d",
    "a\u200b",
    "e\u0301".repeat(16),
    "\u0958".repeat(16),
    "a|b;c,d",
    "__proto__",
    "\ufdfa\n\r\t",
  ]),
  3,
);
const JUNK = fc.oneof(
  fc.jsonValue({ maxDepth: 2 }),
  oneOf([
    "1999-12-31",
    "2100-01-01",
    "2027-02-30",
    "constructor",
    -1,
    0.5,
    1e308,
    "x".repeat(3000),
  ]),
  fc.constant(JSON.parse('{"__proto__": {"toString": 1}, "toString": 1}')),
);

const BY_FIELD = {
  at: mostly(
    fc.integer({ min: -9, max: 3 }).map((days) => WILD_NOW + days * 86_400_000),
    oneOf([0, 1, Date.UTC(2000, 0, 1), Number.MAX_SAFE_INTEGER]),
    2,
  ),
  goalId: idAmong(GOALS),
  stepId: idAmong(STEPS),
  stepOrder: idAmong(STEPS),
  restId: idAmong(RESTS),
  recordId: ANY_ID,
  requestId: idAmong(RESTS),
  ownerId: idAmong(MEMBERS),
  childId: idAmong([KID, TEEN]),
  tag: oneOf(["aaaaa", "bbbbb", "00000"]),
  color: oneOf(["#000000", "#ABCDEF"]),
  timeOfDay: oneOf(["00:00", "12:30", "23:59"]),
  place: oneOf(["end", "0", "1", "99999"]),
  jpeg: mostly(
    fc.constant(TINY_JPEG),
    fc.nat(TINY_JPEG.length).map((end) => TINY_JPEG.slice(0, end)),
    1,
  ),
};

/** Values that mostly fit a JSON schema, drawn so that they meet the family's records and its edges. */
function valueOf(shape, field) {
  const { type, anyOf, properties, required = [], minimum, maximum } = shape;
  if ("const" in shape) return fc.constant(shape.const);
  if (shape.enum) return oneOf(shape.enum);
  if (anyOf) return fc.oneof(...anyOf.map((option) => valueOf(option, field)));
  if (type === "null") return fc.constant(null);
  if (type === "boolean") return mostly(fc.constant(false), fc.constant(true), 2);
  if (type === "array") return fc.array(valueOf(shape.items, field), { maxLength: 4 });
  if (type === "object") {
    const fields = Object.entries(properties).map(([name, part]) => {
      const value = mostly(valueOf(part, name), JUNK, 150);
      return [
        name,
        required.includes(name)
          ? value
          : mostly(fc.constant(undefined), value, name === "as" ? 12 : 3),
      ];
    });
    return fc.record(Object.fromEntries(fields));
  }
  if (field in BY_FIELD) return BY_FIELD[field];
  if (type === "integer") return oneOf([minimum, minimum + 1, maximum]);
  if (shape.format === "date") return DAY;
  if (!shape.pattern) return TEXT;
  return shape.pattern.includes("{16}")
    ? idAmong(MEMBERS)
    : oneOf(["fox", "constructor", "__proto__"]);
}

/** Any change that the schema names, so that a new kind is fuzzed without a word here. */
export const wildChange = fc.oneof(
  ...changeSchema.def.options.map((option) => {
    const type = option.shape.type.def.values[0];
    // A purge ends most of the fun, and steps and their history have the most to go wrong.
    const weight = /purge|remove|unlink/.test(type)
      ? 1
      : /^(step|tick|occurrence|rest)/.test(type)
        ? 40
        : 10;
    return { arbitrary: valueOf(z.toJSONSchema(option, { io: "input" })), weight };
  }),
);
