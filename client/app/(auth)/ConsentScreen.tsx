import { ConsentForm } from "@/components/auth/ConsentForm";
import { useAppSelector } from "@/hooks/useAppStore";
import { usePref } from "@/hooks/usePref";
import type { RouteProps } from "@/src/navigation/routes";

export function ConsentScreen({ navigation }: RouteProps<"Consent">) {
  const inFamily = useAppSelector(({ account }) => account.status === "inFamily");
  const [, setPutOff] = usePref("consentPutOff");

  function carryOn() {
    const isForImport = navigation.getState().routes.some(({ name }) => name === "FamilyImport");
    if (inFamily || isForImport) navigation.goBack();
    else navigation.popTo("FamilySetup");
  }

  function putOff() {
    setPutOff(true);
    carryOn();
  }

  const join = inFamily
    ? undefined
    : () => navigation.navigate("CodeEntry", undefined, { pop: true });
  return <ConsentForm onGiven={carryOn} onPutOff={putOff} onJoin={join} />;
}
