export * from "./calendar";
export * from "./rhythm";
export * from "./settings";
