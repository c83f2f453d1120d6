import { isAdult } from "@family-trail/core";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { PinSetup } from "@/components/child/PinSetup";
import { useChildLock } from "@/components/child/useChildLock";
import { AppText, Icon, Touchable } from "@/components/ui";
import { radii, sizes, spacing } from "@/constants/theme";
import { useFamily } from "@/hooks/useFamily";
import { usePalette } from "@/hooks/usePalette";

interface LockButtonProps {
  /** Whose list is shown. Null is everyone. */
  memberId: string | null;
}

/** Hands the phone to the child whose list is shown. */
export function LockButton({ memberId }: LockButtonProps) {
  const { t } = useTranslation();
  const palette = usePalette();
  const lock = useChildLock();
  const child = useFamily((data) => data.members[memberId ?? ""]);
  const [choosingPin, setChoosingPin] = useState(false);
  if (!child || isAdult(child)) return null;
  return (
    <>
      <Touchable
        role="button"
        aria-label={t("child.enterFor", { name: child.displayName })}
        onPress={() => (lock.hasPin ? lock.enter(child.id) : setChoosingPin(true))}
        style={styles.button}
      >
        <Icon name="smile" size={20} color={palette.accentStrong} />
        <AppText variant="label" tone="accent" maxFontSizeMultiplier={1.2} style={styles.label}>
          {t("child.enter")}
        </AppText>
      </Touchable>
      {choosingPin && <PinSetup child={child} onClose={() => setChoosingPin(false)} />}
    </>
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
