import type { PhoneState } from "@/src/store/rootReducer";

/** Where someone who is signed in, but in no family yet, carries on. */
export function firstSetupRoute({ prefs }: PhoneState): "CodeEntry" | "Consent" | "FamilySetup" {
  if (prefs.wantsToJoin) return "CodeEntry";
  return prefs.consentPending || prefs.consentPutOff ? "FamilySetup" : "Consent";
}
