import type { Template } from "./template";

export type Ages = Template["ages"];
export const KID_YEARS: Ages = { from: 3, to: 12 };
export const TEEN_YEARS: Ages = { from: 13, to: 17 };
