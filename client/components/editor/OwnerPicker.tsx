import type { Member } from "@family-trail/core";
import { StyleSheet, View } from "react-native";
import { AppText, Field, MemberAvatar, TickBox, Touchable } from "@/components/ui";
import { radii, spacing } from "@/constants/theme";
import { usePalette } from "@/hooks/usePalette";
import { useTextScale } from "@/hooks/useTextScale";
import { haptic } from "@/src/services/haptics";

interface OwnerPickerProps {
  label: string;
  members: Member[];
  value: string | null;
  onChange: (memberId: string) => void;
  hint?: string;
  error?: string;
}

const CHOICE_WIDTH = 66;

/** Chooses exactly one member, by avatar. */
export function OwnerPicker({ members, value, onChange, ...text }: OwnerPickerProps) {
  const palette = usePalette();
  const width = CHOICE_WIDTH * Math.min(useTextScale(), 1.35);
  return (
    <Field {...text}>
      <View role="radiogroup" aria-label={text.label} style={styles.members}>
        {members.map(({ id, displayName }) => (
          <Touchable
            key={id}
            role="radio"
            aria-label={displayName}
            aria-checked={id === value}
            onPress={() => {
              haptic("select");
              onChange(id);
            }}
            style={[styles.member, { width }]}
          >
            <View
              style={[styles.ring, { borderColor: id === value ? palette.accent : "transparent" }]}
            >
              <MemberAvatar memberId={id} size={46} />
              {id === value && (
                <View style={[styles.tick, { backgroundColor: palette.page }]}>
                  <TickBox checked size={18} />
                </View>
              )}
            </View>
            <AppText
              variant={id === value ? "label" : "caption"}
              tone={id === value ? "accent" : "secondary"}
              center
              numberOfLines={1}
              style={styles.name}
            >
              {displayName}
            </AppText>
          </Touchable>
        ))}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  members: { flexDirection: "row", flexWrap: "wrap", gap: spacing.xs },
  member: { alignItems: "center", gap: 2, borderRadius: radii.sm },
  ring: { padding: 2, borderWidth: 3, borderRadius: radii.pill },
  tick: { position: "absolute", end: -6, bottom: -6, padding: 2, borderRadius: radii.pill },
  name: { alignSelf: "stretch", fontSize: 13, lineHeight: 18 },
});
