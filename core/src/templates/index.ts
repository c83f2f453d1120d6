export * from "./catalogue";
export * from "./copy";
export type { Template, TemplateStep } from "./template";
