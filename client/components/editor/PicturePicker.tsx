import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard, StyleSheet, View } from "react-native";
import { AppText, Emoji, Icon, Sheet, Touchable } from "@/components/ui";
import { radii, sizes, spacing } from "@/constants/theme";
import { usePalette } from "@/hooks/usePalette";
import { PICTURE_GROUPS, pictureName, picturesIn, suggestPictures } from "./pictures";

interface PicturePickerProps {
  value: string;
  /** The step's title, from which pictures are suggested. */
  title: string;
  onChange: (emoji: string) => void;
}

const MOST_SUGGESTED = 6;

/** A button that shows the picture and opens the grid. It fits a TextField's `start`. */
export function PicturePicker({ value, title, onChange }: PicturePickerProps) {
  const { t } = useTranslation();
  const palette = usePalette();
  const [open, setOpen] = useState(false);
  return (
    <>
      <Touchable
        role="button"
        aria-label={t("editor.picture.button", { name: pictureName(value) })}
        onPress={() => {
          Keyboard.dismiss();
          setOpen(true);
        }}
        style={[styles.cell, { backgroundColor: palette.tint, borderColor: palette.tint }]}
      >
        <Emoji size={28}>{value}</Emoji>
        <View
          style={[
            styles.badge,
            { backgroundColor: palette.accentStrong, borderColor: palette.page },
          ]}
        >
          <Icon name="edit-2" size={9} color={palette.onAccent} />
        </View>
      </Touchable>
      {open && <PictureSheet {...{ value, title, onChange }} onClose={() => setOpen(false)} />}
    </>
  );
}

export function PictureSheet({
  onChange,
  onClose,
  ...picture
}: PicturePickerProps & { onClose: () => void }) {
  const { t } = useTranslation();
  return (
    <Sheet visible title={t("editor.picture.title")} onClose={onClose}>
      <PictureGrid
        {...picture}
        onChange={(emoji) => {
          onClose();
          onChange(emoji);
        }}
      />
    </Sheet>
  );
}

function PictureGrid({ value, title, onChange }: PicturePickerProps) {
  const { t } = useTranslation();
  const palette = usePalette();
  const groups = [
    {
      name: t("editor.picture.suggested"),
      pictures: suggestPictures(title).slice(0, MOST_SUGGESTED),
    },
    ...PICTURE_GROUPS.map((group) => ({
      name: t(`editor.picture.groups.${group}`),
      pictures: picturesIn(group),
    })),
  ].filter((group) => group.pictures.length > 0);
  const chosen = { backgroundColor: palette.tint, borderColor: palette.accent };
  const plain = { backgroundColor: palette.card, borderColor: palette.card };

  return groups.map((group) => (
    <View key={group.name} style={styles.group}>
      <AppText variant="label" tone="secondary">
        {group.name}
      </AppText>
      <View role="radiogroup" aria-label={group.name} style={styles.grid}>
        {group.pictures.map(({ emoji, name }) => (
          <View key={emoji} style={styles.column}>
            <Touchable
              role="radio"
              aria-label={name}
              aria-checked={emoji === value}
              onPress={() => onChange(emoji)}
              style={[styles.cell, styles.inColumn, emoji === value ? chosen : plain]}
            >
              <Emoji size={28}>{emoji}</Emoji>
            </Touchable>
          </View>
        ))}
      </View>
    </View>
  ));
}

const styles = StyleSheet.create({
  cell: {
    width: sizes.control,
    height: sizes.control,
    alignItems: "center",
    justifyContent: "center",
    borderWidth: 2,
    borderRadius: radii.sm,
  },
  badge: {
    position: "absolute",
    end: -6,
    bottom: -6,
    width: 21,
    height: 21,
    alignItems: "center",
    justifyContent: "center",
    borderWidth: 2,
    borderRadius: radii.pill,
  },
  group: { gap: spacing.sm, marginBottom: spacing.sm },
  grid: { flexDirection: "row", flexWrap: "wrap", margin: -1.5 },
  column: { width: "16.66%", padding: 1.5 },
  inColumn: { width: "100%" },
});
