import { isAdult } from "@family-trail/core";
import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { useChildLock } from "@/components/child/useChildLock";
import { AppText, Icon, type IconName, Touchable } from "@/components/ui";
import { radii, sizes, spacing } from "@/constants/theme";
import { useFamily } from "@/hooks/useFamily";
import { usePalette } from "@/hooks/usePalette";
import { loadSheet } from "@/src/navigation/loadScreen";

const PinSetup = loadSheet("PinSetup");

interface LockButtonProps {
  /** Whose list is shown. Null is everyone. */
  memberId: string | null;
}

/** Hands the phone to the child whose list is shown. Beside Everyone it leads to the board. */
export function LockButton({ memberId }: LockButtonProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const lock = useChildLock();
  const child = useFamily((data) => data.members[memberId ?? ""]);
  const [choosingPin, setChoosingPin] = useState(false);
  if (!child) {
    return (
      <SmallButton
        icon="columns"
        word={t("child.board.enter")}
        label={t("child.board.title")}
        onPress={() => navigation.navigate("BoardSetup")}
      />
    );
  }
  if (isAdult(child)) return null;
  const name = child.displayName;
  const enter = () => lock.enter(child.id);
  return (
    <>
      <SmallButton
        icon="smile"
        word={t("child.enter")}
        label={t("child.enterFor", { name })}
        onPress={lock.hasPin ? enter : () => setChoosingPin(true)}
      />
      {choosingPin && (
        <PinSetup
          title={t("child.pin.setTitle", { name })}
          onSet={enter}
          onClose={() => setChoosingPin(false)}
        />
      )}
    </>
  );
}

interface SmallButtonProps {
  icon: IconName;
  word: string;
  label: string;
  onPress: () => void;
}

function SmallButton({ icon, word, label, onPress }: SmallButtonProps) {
  const palette = usePalette();
  return (
    <Touchable role="button" aria-label={label} onPress={onPress} style={styles.button}>
      <Icon name={icon} size={20} color={palette.accentStrong} />
      <AppText variant="label" tone="accent" maxFontSizeMultiplier={1.2} style={styles.label}>
        {word}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minWidth: sizes.touch,
    minHeight: sizes.touch,
    alignItems: "center",
    justifyContent: "center",
    marginStart: 2,
    marginEnd: spacing.sm,
    borderRadius: radii.sm,
  },
  label: { fontSize: 11, lineHeight: 15 },
});
