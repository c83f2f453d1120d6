import { isAdult } from "@family-trail/core";
import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { IconButton, ListRow, Sheet } from "@/components/ui";
import { useAppSelector } from "@/hooks/useAppStore";
import { useViewer } from "@/hooks/useFamily";
import { selectLostTexts, selectParked, selectUnsentCount } from "@/src/store/selectors";

export function HeaderMenu() {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  const needsAttention = useAppSelector(
    (state) => selectParked(state).length + selectLostTexts(state).length > 0,
  );
  return (
    <>
      <IconButton
        icon="menu"
        label={t(needsAttention ? "common.header.menuAttention" : "common.header.menu")}
        marked={needsAttention}
        onPress={() => setOpen(true)}
      />
      <Sheet visible={open} title={t("common.header.menu")} onClose={() => setOpen(false)}>
        <MenuRows onChoose={() => setOpen(false)} />
      </Sheet>
    </>
  );
}

function MenuRows({ onChoose }: { onChoose: () => void }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const viewer = useViewer();
  const hasUnsent = useAppSelector(
    (state) => selectUnsentCount(state) + selectLostTexts(state).length > 0,
  );
  const rows = [
    // First, so that the other rows stay put in the sheet when it goes.
    { route: "UnsentChanges", icon: "upload-cloud", shown: hasUnsent },
    { route: "Insights", icon: "bar-chart-2", shown: true },
    { route: "WeekReview", icon: "book-open", shown: true },
    { route: "BoardSetup", icon: "columns", shown: isAdult(viewer) },
    { route: "Family", icon: "users", shown: isAdult(viewer) },
    { route: "Settings", icon: "settings", shown: true },
  ] as const;

  return rows
    .filter((row) => row.shown)
    .map(({ route, icon }) => (
      <ListRow
        key={route}
        icon={icon}
        title={t(`common.menu.${route}.title`)}
        detail={t(`common.menu.${route}.detail`)}
        onPress={() => {
          onChoose();
          navigation.navigate(route);
        }}
      />
    ));
}
