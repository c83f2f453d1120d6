/** The next occurrences that a plan would give, before it is saved. Null if it would be refused. */
import type { FamilyData } from "../model/familyData";
import type { Plan } from "../model/plan";
import type { Step } from "../model/records";
import type { Day } from "../model/values";
import { dayAfter } from "../rules/days";
import { nextDue } from "../rules/dueRange";
import { goalDraft, stepDraft } from "../sync/drafts";
import { outlineOf } from "./outlines";
import { PREVIEW_GOAL, previewOf } from "./preview";
import { planEditBetween, stepEditDrafts } from "./stepEdits";

interface ComingRow {
  date: Day;
  ownerId: string;
}

const COMING_ROWS = 3;
const PREVIEW_STEP = "previewStep";

function comingRows(preview: FamilyData | null, stepId: string, today: Day): ComingRow[] | null {
  const step = preview?.steps[stepId];
  if (!preview || !step) return null;
  const rows: ComingRow[] = [];
  for (let from = today; rows.length < COMING_ROWS;) {
    const row = nextDue(preview, step, from, ({ tick }) => !tick);
    if (!row?.date) break;
    rows.push({ date: row.date, ownerId: row.ownerId });
    from = dayAfter(row.date);
  }
  return rows;
}

export function rowsIfEdited(data: FamilyData, step: Step, plan: Plan, today: Day) {
  const edit = { fields: {}, plan: planEditBetween(outlineOf(data, step).plan, plan) };
  const drafts = stepEditDrafts(data, step.id, edit);
  return comingRows(previewOf(data, drafts, today, step), step.id, today);
}

/** The goal need not be saved yet: adding one that is there already does nothing. */
export function rowsIfAdded(
  data: FamilyData,
  goal: { id?: string; childId: string },
  plan: Plan,
  today: Day,
) {
  const { id: goalId = PREVIEW_GOAL, childId } = goal;
  const drafts = [
    goalDraft(goalId, { title: "", childId }),
    stepDraft({ stepId: PREVIEW_STEP, goalId }, { title: "" }, plan),
  ];
  return comingRows(previewOf(data, drafts, today), PREVIEW_STEP, today);
}
