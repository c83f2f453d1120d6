import { UnlockRequestBanner } from "@/components/child/UnlockRequests";
import { NotificationsRunner } from "@/components/reminders/NotificationsRunner";
import { TourOverlay } from "@/components/tour/TourOverlay";
import { useAppSelector } from "@/hooks/useAppStore";

/** What runs beside the screens once the phone is in a family. */
export function FamilyOverlays() {
  const inFamily = useAppSelector((state) => state.account.status === "inFamily");
  if (!inFamily) return null;
  return (
    <>
      <NotificationsRunner />
      <UnlockRequestBanner />
      <TourOverlay />
    </>
  );
}
