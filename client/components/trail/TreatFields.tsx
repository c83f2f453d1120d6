import type { Treat } from "@family-trail/core";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Emoji, TextField, Touchable } from "@/components/ui";
import { radii, sizes } from "@/constants/theme";
import { usePalette } from "@/hooks/usePalette";

/** Each has its words under the same key in the locale file. */
const IDEAS = [
  ["surprise", "🎁"],
  ["pancakes", "🥞"],
  ["iceCream", "🍦"],
  ["pizza", "🍕"],
  ["baking", "🧁"],
  ["picnic", "🧺"],
  ["film", "🍿"],
  ["games", "🎲"],
  ["gaming", "🎮"],
  ["book", "📚"],
  ["painting", "🎨"],
  ["music", "🎧"],
  ["swimming", "🏊"],
  ["zoo", "🦒"],
  ["park", "🌳"],
  ["camping", "⛺"],
  ["outing", "🚂"],
  ["lateNight", "🌙"],
] as const;

export const NO_TREAT: Treat = { title: "", picture: IDEAS[0][1] };

interface TreatFieldsProps {
  value: Treat;
  error?: string;
  onChange: (value: Treat) => void;
  onSubmit: () => void;
}

/** A picture fills in its own words, unless the parent has written some. */
export function TreatFields({
  value: { title, picture },
  error,
  onChange,
  onSubmit,
}: TreatFieldsProps) {
  const { t } = useTranslation();
  const palette = usePalette();
  const ideas = IDEAS.map(([name, picture]) => ({
    picture,
    title: t(`trail.treat.ideas.${name}`),
  }));
  const isOwnTitle = !!title.trim() && !ideas.some((idea) => idea.title === title);
  const chosen = { backgroundColor: palette.tint, borderColor: palette.accent };
  return (
    <>
      <View role="radiogroup" aria-label={t("trail.treat.picture")} style={styles.grid}>
        {ideas.map((idea) => (
          <Touchable
            key={idea.picture}
            role="radio"
            aria-label={idea.title}
            aria-checked={idea.picture === picture}
            onPress={() => onChange(isOwnTitle ? { ...idea, title } : idea)}
            style={[styles.cell, idea.picture === picture && chosen]}
          >
            <Emoji size={28}>{idea.picture}</Emoji>
          </Touchable>
        ))}
      </View>
      <TextField
        value={title}
        error={error}
        onChangeText={(text) => onChange({ title: text, picture })}
        onSubmitEditing={onSubmit}
        label={t("trail.treat.label")}
        hint={t("trail.treat.hint")}
      />
    </>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: "row", flexWrap: "wrap" },
  cell: {
    width: "16.66%",
    height: sizes.control,
    alignItems: "center",
    justifyContent: "center",
    borderWidth: 2,
    borderColor: "transparent",
    borderRadius: radii.sm,
  },
});
