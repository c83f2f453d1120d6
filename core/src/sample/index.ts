export * from "./benchFamily";
export * from "./busyFamily";
export type { SampleOptions } from "./chronicle";
export * from "./demoFamily";
