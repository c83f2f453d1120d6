import type { Member } from "@family-trail/core";
import { companionOf, COMPANIONS, type CompanionId } from "@family-trail/core/album";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { TileGrid } from "@/components/album/TileGrid";
import { AppText, TickBox, Touchable } from "@/components/ui";
import { radii, spacing } from "@/constants/theme";
import { useFamily } from "@/hooks/useFamily";
import { usePalette } from "@/hooks/usePalette";
import { CompanionFigure } from "./Companion";

interface CompanionPickerProps {
  member: Member;
  onChoose: (companion: CompanionId) => void;
}

/** Chosen by picture, for a child who cannot read. The one that is chosen is glad of it. */
export function CompanionPicker({ member, onChoose }: CompanionPickerProps) {
  const { t } = useTranslation();
  const palette = usePalette();
  const own = useFamily((data) => companionOf(data, member.id));
  return (
    <TileGrid role="radiogroup" aria-label={t("album.style.companion")}>
      {COMPANIONS.map((companion) => {
        const chosen = companion === own;
        const name = t(`album.companions.${companion}`);
        const colors = chosen
          ? { backgroundColor: palette.tintSoft, borderColor: palette.accent }
          : { backgroundColor: palette.paper, borderColor: palette.paper };
        return (
          <Touchable
            key={companion}
            role="radio"
            aria-label={name}
            aria-checked={chosen}
            onPress={() => onChoose(companion)}
            style={[styles.choice, colors]}
          >
            <CompanionFigure
              companion={companion}
              color={member.color}
              pose={chosen ? "glad" : "standing"}
              size={80}
            />
            <AppText variant="label" center>
              {name}
            </AppText>
            {chosen && <TickBox checked size={22} style={styles.tick} />}
          </Touchable>
        );
      })}
    </TileGrid>
  );
}

const styles = StyleSheet.create({
  choice: {
    flexGrow: 1,
    alignItems: "center",
    paddingVertical: 6,
    borderWidth: 2,
    borderRadius: radii.lg,
  },
  tick: { position: "absolute", top: spacing.xs, end: spacing.xs },
});
