import { describe, expect, it } from "vitest";
import { stepFieldsSchema } from "../../src";
import { picturesFor, readPastedList } from "../../src/planning";

const titlesOf = (text: string) => readPastedList(text).map(({ title }) => title);

describe("a pasted list", () => {
  it.each([
    "- Brush teeth",
    "-Brush teeth",
    "  *\tBrush   teeth  ",
    "• Brush\u00a0teeth",
    "– Brush teeth",
    "\uf0b7\tBrush teeth",
    "▪️ Brush teeth",
    "1. Brush teeth",
    "12.Brush teeth",
    "2) Brush teeth",
    "(3) Brush teeth",
    "4 - Brush teeth",
    "b) Brush teeth",
    "STEP 5: Brush teeth",
    "1️⃣ Brush teeth",
    "- [ ] Brush teeth",
    "1. [X] **Brush teeth**",
    "☐ Brush teeth",
    "✅ Brush teeth",
    "\ufeff> ## Brush teeth\u200b",
  ])("loses the marks of %j", (line) => {
    expect(readPastedList(line)).toEqual([{ title: "Brush teeth", picture: null }]);
  });

  it.each([
    "10 push-ups",
    "7:30 breakfast",
    "1.5 km run",
    "5-minute tidy",
    "5 - 10 pages",
    "A good wash",
    "#1 job",
    "Piano (left hand)",
    "לצחצח שיניים",
    "Feed the 🐱 twice",
    "🪥",
  ])("keeps %j as it is", (line) => {
    expect(titlesOf(line)).toEqual([line]);
  });

  it("ends a line at any line end, and drops lines with nothing in them", () => {
    expect(titlesOf("\nOne\r\n\r\n - \rTwo\u2028Three\n3.\n---\n\u200b\nTwo\n")).toEqual([
      "One",
      "Two",
      "Three",
      "Two",
    ]);
  });

  it("joins accents that were typed apart", () => {
    expect(titlesOf("Cafe\u0301")).toEqual(["Café"]);
  });

  it.each([
    ["1. 🦖 Get up", "🦖"],
    ["Get up ☀️", "☀️"],
    ["🏃🏽‍♀️Get up", "🏃🏽‍♀️"],
    ["👨‍👩‍👧‍👦 Get up", "👨‍👩‍👧‍👦"],
  ])("takes the picture from %j", (line, picture) => {
    expect(readPastedList(line)).toEqual([{ title: "Get up", picture }]);
    expect(stepFieldsSchema.shape.picture.parse(picture)).toBe(picture);
  });
});

describe("pictures for a title", () => {
  const pictures = [
    { emoji: "🎓", cues: ["lesson"] },
    { emoji: "🏊", cues: ["swim", "dive"] },
    { emoji: "☕", cues: ["cafe"] },
    { emoji: "⭐", cues: ["star"] },
  ];
  it.each([
    ["Swimming lesson", ["🏊", "🎓"]],
    ["DIVING!", ["🏊"]],
    ["After-swim café", ["🏊", "☕"]],
    ["Start", []],
  ])("are, for %j, %j", (title, emoji) => {
    expect(picturesFor(title, pictures).map((picture) => picture.emoji)).toEqual(emoji);
  });
});
