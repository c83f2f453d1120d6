import type { PartOfDay } from "@family-trail/core";
import { t } from "i18next";
import { StyleSheet, View } from "react-native";
import { AppText, Icon, Touchable } from "@/components/ui";
import { radii, sizes, spacing } from "@/constants/theme";
import { usePalette } from "@/hooks/usePalette";
import { spoken } from "@/src/i18n/lists";
import { AllDoneButton } from "./AllDoneButton";
import { ITEM_GAP } from "./ItemList";
import { PictureLine } from "./PictureLine";
import type { Row } from "./useRow";

interface PartHeadingProps {
  name: PartOfDay;
  rows: Row[];
  /** Rows done earlier. With any, the heading is a line of their pictures that unfolds. */
  folded: Row[];
  offersAllDone: boolean;
  isUnfolded: boolean;
  onToggle: () => void;
}

export function PartHeading(props: PartHeadingProps) {
  const { name, rows, folded, offersAllDone, isUnfolded, onToggle } = props;
  const palette = usePalette();
  const title = t(`today.parts.${name}`);
  const isFold = folded.length > 0 || isUnfolded;
  const isFinished = folded.length === rows.length;
  const words = (
    <AppText
      variant="label"
      tone={isFold ? "accent" : "secondary"}
      role="heading"
      aria-level={3}
      maxFontSizeMultiplier={1.5}
      style={!isFold && styles.plainTitle}
    >
      {title}
    </AppText>
  );

  return (
    <View style={[styles.heading, !isFold && styles.plain]}>
      {isFold ? (
        <Touchable
          role="button"
          aria-label={spoken(title, t("today.status.doneEarlier", { count: folded.length }))}
          aria-expanded={isUnfolded}
          onPress={onToggle}
          style={[styles.fold, { backgroundColor: palette.tintSoft }]}
        >
          {words}
          <PictureLine rows={folded} />
          {isFinished && <Icon name="check" size={18} color={palette.accentStrong} />}
          <Icon
            name={isUnfolded ? "chevron-up" : "chevron-down"}
            size={16}
            color={palette.secondary}
          />
        </Touchable>
      ) : (
        words
      )}
      {offersAllDone && !isFinished && (
        <AllDoneButton rows={rows} label={t("today.allDone.part")} what={title} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { minHeight: sizes.touch, flexDirection: "row", alignItems: "center" },
  // Its button is as high as a thumb, and borrows that height from the gaps around it.
  plain: { marginVertical: -ITEM_GAP },
  plainTitle: { flex: 1 },
  fold: {
    flex: 1,
    minHeight: sizes.touch,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    paddingStart: 14,
    paddingEnd: 10,
    borderRadius: radii.md,
  },
});
