export type { Ages } from "./ages";
export * from "./catalogue";
export * from "./copy";
export * from "./related";
export * from "./search";
export type { Template } from "./template";
