export * from "./crashReport";
export * from "./familyWire";
export * from "./invitations";
export * from "./memberEdits";
export * from "./memberRecords";
export * from "./membership";
export * from "./signInLinks";
export * from "./signInWire";
