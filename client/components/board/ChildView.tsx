import type { Day, Member } from "@family-trail/core";
import { useTranslation } from "react-i18next";
import { sizes, spacing } from "@/constants/theme";
import { Columns } from "./Columns";
import { LockedHeader } from "./LockedHeader";
import { useArrangement } from "./useArrangement";
import { usePage } from "./usePage";

interface ChildViewProps {
  child: Member;
  remindedDay?: Day;
}

/** One child's column, with the whole day unfolded, on a phone that was handed over. */
export function ChildView({ child, remindedDay }: ChildViewProps) {
  const { t } = useTranslation();
  const arrangement = useArrangement();
  const page = usePage();
  const width =
    (page.isSideways ? page.width : Math.min(page.width, sizes.column)) - 2 * spacing.gutter;
  const header = (
    <LockedHeader
      title={t("child.hello", { name: child.displayName })}
      titleSize="display"
      leaveLabel={t("child.leave")}
      wide={false}
    />
  );
  return <Columns shown={[child]} {...{ header, arrangement, remindedDay, width }} />;
}
