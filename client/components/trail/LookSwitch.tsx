import { isAdult } from "@family-trail/core";
import { lookOf } from "@family-trail/core/trail";
import { useTranslation } from "react-i18next";
import { SwitchRow } from "@/components/ui";
import { useCommit } from "@/hooks/useCommit";
import { useFamily, useViewer } from "@/hooks/useFamily";

/** Chooses how all of a child's trails are drawn. It is for that child and for adults. */
export function LookSwitch({ memberId }: { memberId: string }) {
  const { t } = useTranslation();
  const commit = useCommit();
  const viewer = useViewer();
  const child = useFamily((data) => data.members[memberId]);
  if (!child || (viewer.id !== memberId && !isAdult(viewer))) return null;
  return (
    <SwitchRow
      label={t("goals.look.label")}
      detail={t("goals.look.detail", { name: child.displayName })}
      value={lookOf(child) === "map"}
      onChange={(isMap) =>
        commit({ type: "member.style", memberId, fields: { look: isMap ? "map" : "storybook" } })
      }
    />
  );
}
