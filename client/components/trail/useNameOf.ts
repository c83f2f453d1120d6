import { t } from "i18next";
import { useFamily } from "@/hooks/useFamily";

/** Names members by id. Ticks outlive a member whose data was deleted, who is then "Someone". */
export function useNameOf(): (memberId: string) => string {
  const members = useFamily((data) => data.members);
  return (memberId) => members[memberId]?.displayName ?? t("trail.someone");
}
