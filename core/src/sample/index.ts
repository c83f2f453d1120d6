export * from "./benchFamily";
export type { SampleOptions } from "./chronicle";
export * from "./demoFamily";
