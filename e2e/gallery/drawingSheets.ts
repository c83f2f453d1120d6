/** Every companion and keepsake as HTML, drawn without the app. */
import { MEMBER_COLORS } from "@family-trail/core";
import { COMPANIONS, FINDS } from "@family-trail/core/album";
import { cycled, LAND_IDS, LANDMARK_KINDS } from "@family-trail/core/trail";
import { COMPANION_BOX, paintCompanion, POSES } from "@/components/companions/art/poses";
import { KEEPSAKE_SIDE, paintKeepsake } from "@/components/keepsakes/art/keepsake";
import { inColour, picture } from "@/components/print/drawings";
import { markup } from "@/components/print/markup";
import { atHour, placed } from "@/components/trail/art/drawing";
import { palettes } from "@/constants/theme";

const { side, ground } = COMPANION_BOX;
const keepsake = (look, size: number) => ({
  drawing: paintKeepsake(look),
  side: KEEPSAKE_SIDE,
  size,
});

const SHEETS = {
  companions: () =>
    COMPANIONS.map((id, at) => ({
      caption: id,
      squares: [200, 40].flatMap((size) =>
        POSES.map((pose) => {
          const figure = paintCompanion(id, pose, cycled(MEMBER_COLORS, at));
          return { drawing: placed(figure, side / 2, ground), side, size };
        }),
      ),
    })),
  keepsakes: () =>
    LAND_IDS.flatMap((land) =>
      FINDS[land].map((kind) => ({
        caption: `${land}: ${kind}`,
        squares: [190, 72, 72, 72].map((size, variant) => keepsake({ kind, land, variant }, size)),
      })),
    ),
  globes: () =>
    LANDMARK_KINDS.map((kind, at) => ({
      caption: kind,
      squares: [keepsake({ kind, land: cycled(LAND_IDS, at), variant: 0 }, 200)],
    })),
};

export function sheetHtml(name: keyof typeof SHEETS, scheme: keyof typeof palettes): string {
  const { isDark, paper, text } = palettes[scheme];
  function square({ drawing, side, size }) {
    const coats = atHour(drawing, isDark).map((coat) => ({ ...coat, only: undefined }));
    return markup`<span style="width: ${size}px">${picture(side, side, inColour(coats))}</span>`;
  }
  const figures = SHEETS[name]().map(
    ({ caption, squares }) => markup`<div>${squares.map(square)}<br>${caption}</div>`,
  );
  return markup`<style>
    body { display: flex; flex-wrap: wrap; justify-content: space-around; gap: 16px;
      font: 14px sans-serif; text-align: center; background: ${paper}; color: ${text}; }
    span { display: inline-block; }
  </style>${figures}`.source;
}
