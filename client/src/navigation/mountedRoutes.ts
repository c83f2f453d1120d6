import { isAdult } from "@family-trail/core";
import type { PhoneState } from "@/src/store/rootReducer";
import { selectViewer } from "@/src/store/selectors";
import type { StackRoutes } from "./routes";

const SHARED = [
  "Tabs",
  "GoalDetail",
  "Album",
  "Keepsakes",
  "Cheers",
  "Insights",
  "WeekReview",
  "Settings",
  "ReviewData",
  "UnsentChanges",
] as const;

/**
 * The routes that exist for each kind of visitor, the first being home. No gesture, link or
 * notification can reach a route that is not mounted, which is what locks child view.
 */
export const MOUNTED_ROUTES = {
  signedOut: ["Welcome", "ProviderSignIn"],
  noFamily: ["Consent", "FamilySetup", "FamilyImport", "CodeEntry"],
  childView: [
    "ChildHome",
    "ChildTrails",
    "ChildUnlock",
    "GoalDetail",
    "Album",
    "Keepsakes",
    "Cheers",
  ],
  teen: SHARED,
  adult: [
    ...SHARED,
    "GoalEditor",
    "StepEditor",
    "TemplatePicker",
    "TemplatePreview",
    "Family",
    "MemberEditor",
    "BoardSetup",
    "Consent",
  ],
} as const satisfies Record<string, readonly (keyof StackRoutes)[]>;

export type Visitor = keyof typeof MOUNTED_ROUTES;

export function selectVisitor(state: PhoneState): Visitor {
  if (state.account.status !== "inFamily") return state.account.status;
  if (state.prefs.childViewMemberId !== null) return "childView";
  return isAdult(selectViewer(state)) ? "adult" : "teen";
}
