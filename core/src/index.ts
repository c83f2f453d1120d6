export * from "./collections";
export * from "./memo";

export * from "./model/changes";
export * from "./model/familyData";
export * from "./model/familySchemas";
export * from "./model/format";
export * from "./model/limits";
export * from "./model/plan";
export * from "./model/problems";
export * from "./model/records";
export * from "./model/refusals";
export * from "./model/values";
export * from "./model/wire";

export { type Cheer, type Exception, outlineOf, type Tick } from "./history/packedMonth";
export { logOf } from "./history/stepLog";

export * from "./rhythm";

export * from "./rules/closings";
export * from "./rules/completions";
export * from "./rules/days";
export * from "./rules/dueRange";
export * from "./rules/forecast";
export * from "./rules/goals";
export * from "./rules/inbox";
export * from "./rules/lists";
export * from "./rules/lostTexts";
export * from "./rules/members";
export * from "./rules/misses";
export * from "./rules/moves";
export * from "./rules/occurrences";
export * from "./rules/offDay";
export * from "./rules/oneMore";
export * from "./rules/owners";
export * from "./rules/permissions";
export * from "./rules/plans";
export * from "./rules/progress";
export * from "./rules/reminders";
export * from "./rules/rests";
export * from "./rules/rowFacts";
export * from "./rules/streak";
export * from "./rules/summaries";
export * from "./rules/weekGrid";

export * from "./edits/planEdits";
export * from "./edits/restEdits";
export * from "./edits/rowEdits";
export * from "./edits/undoable";

export * from "./sync/applyChange";
export * from "./sync/changedFields";
export * from "./sync/clock";
export * from "./sync/drafts";
export * from "./sync/events";
export { hasRoomForMember, newMember } from "./sync/familyChanges";
export * from "./sync/forChildren";
export { beats } from "./sync/lastWrite";
export * from "./sync/newFamily";
export * from "./sync/offerBack";
export * from "./sync/patches";
export { planAfterEdit } from "./sync/planVersions";
export * from "./sync/purge";
export * from "./sync/readPatch";
export * from "./sync/upgrade";
