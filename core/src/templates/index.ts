export * from "./catalogue";
export * from "./copy";
export * from "./search";
export type { Ages, Template } from "./template";
