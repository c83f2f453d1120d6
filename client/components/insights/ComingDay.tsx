import type { Occurrence } from "@family-trail/core";
import { useState } from "react";
import { StyleSheet } from "react-native";
import { Card, Emoji, Fold, ListRow, MemberAvatar } from "@/components/ui";
import { spacing } from "@/constants/theme";
import { useFamily } from "@/hooks/useFamily";
import { formatTime } from "@/src/i18n/dates";
import { dotted } from "@/src/i18n/lists";

interface ComingDayProps {
  title: string;
  rows: Occurrence[];
  startsOpen: boolean;
}

export function ComingDay({ title, rows, startsOpen }: ComingDayProps) {
  const [open, setOpen] = useState(startsOpen);
  const steps = useFamily((data) => data.steps);
  const members = useFamily((data) => data.members);
  const rowOf = ({ stepId, ownerId }: Occurrence) => {
    const step = steps[stepId];
    if (!step) return null;
    const details = [members[ownerId]?.displayName, step.timeOfDay && formatTime(step.timeOfDay)];
    return (
      <ListRow
        key={stepId}
        start={<Emoji size={22}>{step.picture}</Emoji>}
        title={step.title}
        detail={dotted(...details)}
        end={<MemberAvatar memberId={ownerId} size={28} />}
      />
    );
  };
  return (
    <Fold title={title} count={rows.length} open={open} onToggle={() => setOpen(!open)}>
      {open && <Card style={styles.rows}>{rows.map(rowOf)}</Card>}
    </Fold>
  );
}

const styles = StyleSheet.create({
  rows: {
    gap: 0,
    marginBottom: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
  },
});
