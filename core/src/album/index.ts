export * from "./album";
export * from "./companions";
export * from "./keepsakes";
