import { membersOf } from "@family-trail/core";
import { t } from "i18next";
import { useFamily } from "@/hooks/useFamily";

/** Names members by id. Ticks outlive a member who has left, who is then "Someone". */
export function useNameOf(): (memberId: string) => string {
  const members = useFamily(membersOf);
  return (memberId) => members.find(({ id }) => id === memberId)?.displayName ?? t("trail.someone");
}
