import { useTranslation } from "react-i18next";
import { Button, confirm, Notice } from "@/components/ui";
import { useAppDispatch } from "@/hooks/useAppStore";
import { askToUnlock, WAIT_HOURS, withdrawRequest } from "./unlockRequest";
import type { UnlockRequestState } from "./useUnlockRequest";

/** The way out without the PIN, and how it stands once it is asked for. */
export function ForgotPin({ request }: { request: UnlockRequestState }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const withdraw = { label: t("child.forgot.cancel"), onPress: () => dispatch(withdrawRequest) };

  async function ask() {
    const isSure = await confirm({
      title: t("child.forgot.title"),
      message: t("child.forgot.how", { hours: WAIT_HOURS }),
      confirmLabel: t("child.forgot.ask"),
    });
    if (isSure) dispatch(askToUnlock);
  }

  switch (request.status) {
    case "waiting":
      return (
        <Notice
          icon="clock"
          text={t("child.forgot.waiting", { count: request.hoursLeft })}
          action={withdraw}
        />
      );
    case "checking":
      return <Notice icon="clock" text={t("child.forgot.checking")} action={withdraw} />;
    case "unreachable":
      return <Notice icon="cloud-off" text={t("child.forgot.unreachable")} action={withdraw} />;
    default:
      return (
        <>
          {request.status === "cancelled" && <Notice text={t("child.forgot.cancelled")} />}
          <Button variant="quiet" label={t("child.forgot.title")} onPress={ask} />
        </>
      );
  }
}
