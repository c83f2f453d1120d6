export * from "./copyGoal";
export * from "./outlines";
export * from "./pastedList";
