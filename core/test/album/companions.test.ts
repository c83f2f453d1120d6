import fc from "fast-check";
import { expect, it } from "vitest";
import { childrenOf } from "../../src";
import { companionOf, COMPANIONS } from "../../src/album";
import { KID, TEEN, TestFamily } from "../support";

const choose = (memberId: string, companion: string) =>
  ({ type: "member.style", memberId, fields: { companion } }) as const;

it("gives siblings different companions, and a new sibling changes nobody's", () => {
  const ids = fc.uniqueArray(fc.stringMatching(/^[a-z0-9]{16}$/), {
    minLength: 1,
    maxLength: COMPANIONS.length - 2,
  });
  fc.assert(
    fc.property(ids, (newcomers) => {
      const family = new TestFamily();
      const companions = () =>
        childrenOf(family.data).map(({ id }) => companionOf(family.data, id));
      for (const memberId of newcomers) {
        const before = companions();
        family.do({
          type: "member.add",
          memberId,
          fields: { displayName: "Ava", ageBand: "Kid", color: "#0369a1" },
        });
        expect(companions().slice(0, -1)).toEqual(before);
        expect(before).not.toContain(companionOf(family.data, memberId));
      }
    }),
    { seed: 16, numRuns: 30 },
  );
});

it("follows a choice, which leaves a sibling's default alone even if it is the same", () => {
  const family = new TestFamily();
  const teens = companionOf(family.data, TEEN);
  family.do(choose(KID, teens));
  expect([KID, TEEN].map((id) => companionOf(family.data, id))).toEqual([teens, teens]);
});

it("shows the default in place of a companion that only a newer app can draw", () => {
  const family = new TestFamily();
  const usual = companionOf(family.data, KID);
  expect(companionOf(family.do(choose(KID, "axolotl")).data, KID)).toBe(usual);
});
