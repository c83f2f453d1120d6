import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard, StyleSheet, View } from "react-native";
import { Chip, TextField } from "@/components/ui";
import { spacing } from "@/constants/theme";
import { PictureSheet } from "./PicturePicker";
import { pictureName } from "./pictures";
import { type Titled, titlesIn, type TypedList, typedList } from "./typedList";

interface TitleListProps {
  list: TypedList;
  /** Lines past this many cannot be saved, and are not drawn. */
  room: number;
  error?: string;
  onChange: (list: TypedList) => void;
}

/** Takes one title a line, and shows each as it will be saved. */
export function TitleList({ list, room, error, onChange }: TitleListProps) {
  const { t } = useTranslation();
  const lines = list.lines.length > room ? [] : titlesIn(list);
  const [chosen, setChosen] = useState<Titled | null>(null);
  return (
    <View style={styles.list}>
      <TextField
        multiline
        autoFocus
        label={t("editor.several.titles")}
        placeholder={t("editor.several.placeholder")}
        hint={t(lines.length > 0 ? "editor.several.picturesHint" : "editor.several.hint")}
        value={list.text}
        error={error}
        onChangeText={(text) => onChange(typedList(text, list.chosen))}
        style={styles.box}
      />
      <View style={styles.lines}>
        {lines.map((line, index) => (
          <Chip
            key={index}
            emoji={line.picture}
            label={line.title}
            aria-label={t("editor.several.picture", {
              title: line.title,
              name: pictureName(line.picture),
            })}
            onPress={() => {
              Keyboard.dismiss();
              setChosen(line);
            }}
            style={styles.line}
          />
        ))}
      </View>
      {chosen && (
        <PictureSheet
          value={chosen.picture}
          title={chosen.title}
          onChange={(emoji) =>
            onChange({ ...list, chosen: [{ ...chosen, picture: emoji }, ...list.chosen] })
          }
          onClose={() => setChosen(null)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.sm },
  box: { minHeight: 164, maxHeight: 260 },
  lines: { flexDirection: "row", flexWrap: "wrap", gap: 6 },
  line: { paddingHorizontal: spacing.md },
});
