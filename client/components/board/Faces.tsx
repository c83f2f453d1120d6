import type { Member } from "@family-trail/core";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { AppText, MemberAvatar, Touchable } from "@/components/ui";
import { radii, sizes, spacing } from "@/constants/theme";
import { usePalette } from "@/hooks/usePalette";
import { haptic } from "@/src/services/haptics";

interface FacesProps {
  all: Member[];
  shown: Member[];
  onChoose: (childId: string) => void;
}

/** With more children than this, a name goes under its face. */
const BESIDE_UP_TO = 3;

/** Changes child, on a screen too narrow for all their columns. */
export function Faces({ all, shown, onChoose }: FacesProps) {
  const { t } = useTranslation();
  const palette = usePalette();
  const isCrowded = all.length > BESIDE_UP_TO;
  return (
    <View role="radiogroup" aria-label={t("child.board.whose")} style={styles.faces}>
      {all.map((child) => (
        <Touchable
          key={child.id}
          role="radio"
          aria-label={child.displayName}
          aria-checked={shown.includes(child)}
          onPress={() => {
            haptic("select");
            onChoose(child.id);
          }}
          style={[
            styles.face,
            isCrowded ? styles.upright : styles.pill,
            shown.includes(child)
              ? { backgroundColor: palette.tint, borderColor: palette.accent }
              : { backgroundColor: palette.muted, borderColor: palette.muted },
          ]}
        >
          <MemberAvatar memberId={child.id} size={36} />
          <AppText
            variant={isCrowded ? "label" : "bodyStrong"}
            numberOfLines={1}
            maxFontSizeMultiplier={1.2}
            style={styles.name}
          >
            {child.displayName}
          </AppText>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  faces: { flexDirection: "row", flexWrap: "wrap", gap: 6 },
  face: { flexGrow: 1, minWidth: sizes.touch, alignItems: "center", padding: 2, borderWidth: 2 },
  pill: { flexBasis: 0, flexDirection: "row", gap: spacing.xs, borderRadius: radii.pill },
  upright: { flexBasis: sizes.touch, borderRadius: radii.md },
  name: { flexShrink: 1, maxWidth: "100%" },
});
