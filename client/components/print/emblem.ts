import type { FamilyData, Member } from "@family-trail/core";
import { companionOf } from "@family-trail/core/album";
import { lookOf } from "@family-trail/core/trail";
import { COMPANION_BOX, paintCompanion, type Pose } from "@/components/companions/art/poses";
import { placed, type Drawing } from "@/components/trail/art/drawing";
import { inColour, picture } from "./drawings";
import type { Markup } from "./markup";

/** The child's companion in a square of its own. The map look has none. */
export function emblemOf(
  data: FamilyData,
  child: Member,
  pose: Pose,
  draw: (drawing: Drawing) => Markup = inColour,
): Markup | undefined {
  if (lookOf(child) === "map") return undefined;
  const { side, ground } = COMPANION_BOX;
  const figure = paintCompanion(companionOf(data, child.id), pose, child.color);
  return picture(side, side, draw(placed(figure, side / 2, ground)));
}
