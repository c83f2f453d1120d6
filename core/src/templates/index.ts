export * from "./catalogue";
export * from "./copy";
export * from "./related";
export * from "./search";
export type { Ages, Template } from "./template";
