export * from "./crashReport";
export * from "./familyExport";
export * from "./familyWire";
export * from "./membership";
export * from "./signInWire";
