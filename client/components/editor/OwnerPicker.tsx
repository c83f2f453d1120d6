import type { Member } from "@family-trail/core";
import { StyleSheet, View } from "react-native";
import { AppText, Field, MemberAvatar, TickBox, Touchable } from "@/components/ui";
import { radii, spacing } from "@/constants/theme";
import { usePalette } from "@/hooks/usePalette";
import { useTextScale } from "@/hooks/useTextScale";
import { spoken } from "@/src/i18n/lists";
import { haptic } from "@/src/services/haptics";

interface OwnerPickerProps {
  label: string;
  members: Member[];
  value: string | null;
  onChange: (memberId: string) => void;
  hint?: string;
  error?: string;
}

/** Chooses exactly one member, by avatar. */
export function OwnerPicker({ members, value, onChange, ...text }: OwnerPickerProps) {
  return (
    <Field {...text}>
      <View role="radiogroup" aria-label={text.label} style={styles.members}>
        {members.map((member) => (
          <MemberChoice
            key={member.id}
            role="radio"
            member={member}
            chosen={member.id === value}
            onPress={() => onChange(member.id)}
          />
        ))}
      </View>
    </Field>
  );
}

interface MemberChoiceProps {
  role: "radio" | "checkbox";
  member: Member;
  chosen: boolean;
  /** A chosen member's place in an order, shown instead of the tick. */
  place?: number;
  onPress: () => void;
}

const CHOICE_WIDTH = 66;

export function MemberChoice({ role, member, chosen, place, onPress }: MemberChoiceProps) {
  const palette = usePalette();
  const width = CHOICE_WIDTH * Math.min(useTextScale(), 1.35);
  const mark = place ? (
    <AppText
      variant="label"
      tone="onAccent"
      center
      allowFontScaling={false}
      style={[styles.place, { backgroundColor: palette.accentStrong }]}
    >
      {place}
    </AppText>
  ) : (
    <TickBox checked size={18} />
  );
  return (
    <Touchable
      role={role}
      aria-label={spoken(member.displayName, chosen && place?.toString())}
      aria-checked={chosen}
      onPress={() => {
        haptic("select");
        onPress();
      }}
      style={[styles.member, { width }]}
    >
      <View style={[styles.ring, { borderColor: chosen ? palette.accent : "transparent" }]}>
        <MemberAvatar memberId={member.id} size={46} />
        {chosen && <View style={[styles.mark, { backgroundColor: palette.page }]}>{mark}</View>}
      </View>
      <AppText
        variant={chosen ? "label" : "caption"}
        tone={chosen ? "accent" : "secondary"}
        center
        numberOfLines={1}
        style={styles.name}
      >
        {member.displayName}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  members: { flexDirection: "row", flexWrap: "wrap", gap: spacing.xs },
  member: { alignItems: "center", gap: 2, borderRadius: radii.sm },
  ring: { padding: 2, borderWidth: 3, borderRadius: radii.pill },
  place: { width: 20, fontSize: 13, lineHeight: 20, borderRadius: 10, overflow: "hidden" },
  mark: { position: "absolute", end: -6, bottom: -6, padding: 2, borderRadius: radii.pill },
  name: { alignSelf: "stretch", fontSize: 13, lineHeight: 18 },
});
