export * from "./exportWire";
export * from "./importProblem";
export * from "./readExport";
export * from "./writeExport";
