import { AxeBuilder } from "@axe-core/playwright";
import type { Page } from "@playwright/test";
import { expect, test } from "./support";
import { WALKS } from "./walks";

async function seriousFindings(page: Page): Promise<string[]> {
  const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();
  return violations
    .filter(({ impact }) => impact === "serious" || impact === "critical")
    .flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html} ${node.failureSummary}`));
}

for (const colorScheme of ["light", "dark"] as const) {
  for (const [name, walk] of Object.entries(WALKS)) {
    test(
      `axe finds nothing serious in ${name}, ${colorScheme}`,
      { tag: "@a11y" },
      async ({ newPhone, seed }) => {
        test.slow();
        await walk({
          newPhone,
          seed,
          options: { colorScheme, reducedMotion: "reduce" },
          // Polled, because text that is still fading in reads as too faint.
          look: (page, screen) =>
            expect
              .configure({ soft: true })
              .poll(() => seriousFindings(page), { message: screen })
              .toEqual([]),
        });
      },
    );
  }
}
