import { useTranslation } from "react-i18next";
import { Linking, StyleSheet, View } from "react-native";
import { Avatar, Button, FieldError, Notice } from "@/components/ui";
import { spacing } from "@/constants/theme";
import { MOST_PHOTO_MEGABYTES } from "@/src/services/photos/pickAvatar";
import type { PhotoChoice } from "./usePhotoChoice";

interface AvatarPickerProps {
  name: string;
  color: string;
  jpeg: string | null;
  choice: PhotoChoice;
  onChange: (jpeg: string | null) => void;
}

export function PhotoAccessNotice() {
  const { t } = useTranslation();
  const action = { label: t("family.photo.openSettings"), onPress: () => Linking.openSettings() };
  return <Notice icon="image" text={t("family.photo.denied")} action={action} />;
}

export function AvatarPicker({ name, color, jpeg, choice, onChange }: AvatarPickerProps) {
  const { t } = useTranslation();
  const { isBusy, problem, choose } = choice;
  return (
    <View style={styles.picker}>
      <View style={styles.row}>
        <Avatar name={name.trim() || "🙂"} color={color} photo={jpeg} size={64} />
        <Button
          compact
          variant="secondary"
          icon="image"
          label={t(jpeg ? "family.photo.change" : "family.photo.choose")}
          loading={isBusy}
          onPress={() => choose(onChange)}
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
