export * from "./testFamily";
