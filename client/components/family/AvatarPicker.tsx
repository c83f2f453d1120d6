import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Linking, StyleSheet, View } from "react-native";
import { Avatar, Button, FieldError, Notice } from "@/components/ui";
import { spacing } from "@/constants/theme";
import {
  MOST_PHOTO_MEGABYTES,
  pickAvatar,
  type AvatarProblem,
} from "@/src/services/photos/pickAvatar";

interface AvatarPickerProps {
  name: string;
  color: string;
  jpeg: string | null;
  onChange: (jpeg: string | null) => void;
}

export function PhotoAccessNotice() {
  const { t } = useTranslation();
  const action = { label: t("family.photo.openSettings"), onPress: () => Linking.openSettings() };
  return <Notice icon="image" text={t("family.photo.denied")} action={action} />;
}

export function AvatarPicker({ name, color, jpeg, onChange }: AvatarPickerProps) {
  const { t } = useTranslation();
  const [problem, setProblem] = useState<AvatarProblem>();

  async function choose() {
    const picked = await pickAvatar();
    if (!picked) return;
    setProblem("problem" in picked ? picked.problem : undefined);
    if ("jpeg" in picked) onChange(picked.jpeg);
  }

  return (
    <View style={styles.picker}>
      <View style={styles.row}>
        <Avatar name={name.trim() || "🙂"} color={color} photo={jpeg} size={64} />
        <Button
          compact
          variant="secondary"
          icon="image"
          label={t(jpeg ? "family.photo.change" : "family.photo.choose")}
          onPress={choose}
          style={styles.button}
        />
        {jpeg && (
          <Button
            compact
            variant="quiet"
            label={t("family.photo.remove")}
            onPress={() => onChange(null)}
            style={styles.button}
          />
        )}
      </View>
      {problem === "denied" ? (
        <PhotoAccessNotice />
      ) : (
        problem && (
          <FieldError text={t(`family.photo.${problem}`, { most: MOST_PHOTO_MEGABYTES })} />
        )
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  picker: { gap: spacing.sm },
  row: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", gap: spacing.md },
  button: { maxWidth: "100%" },
});
