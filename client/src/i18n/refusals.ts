import { LIMITS, type Refusal } from "@family-trail/core";
import { t } from "i18next";

/** Why a change was not made, as a sentence. */
export const wordRefusal = ({ code }: Refusal): string => t(`sync.refusals.${code}`, LIMITS);
