export * from "./comingRows";
export * from "./copyGoal";
export * from "./outlines";
export * from "./pastedList";
export * from "./pendingSteps";
export * from "./pictureCues";
export * from "./stepEdits";
export * from "./weekLoad";
