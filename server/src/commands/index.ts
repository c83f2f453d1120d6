export { backUp } from "./backUp";
export { check } from "./check";
export { restore } from "./restore";
