export * from "./companions";
