import { isAdult } from "@family-trail/core";
import { useNavigation } from "@react-navigation/native";
import { useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { PrivacyLink } from "@/components/auth/PrivacyLink";
import { ActivityIndicator, AppState } from "react-native";
import { ConsentNotice } from "@/components/auth/ConsentNotice";
import { PhotoAccessNotice } from "@/components/family/AvatarPicker";
import { ListRow, Section, Sheet } from "@/components/ui";
import { useAppSelector } from "@/hooks/useAppStore";
import { useSignedInMember } from "@/hooks/useFamily";
import { isPhotoAccessDenied } from "@/src/services/photos/pickAvatar";
import { selectUnsentCount } from "@/src/store/selectors";
import { useExport } from "./useExport";

/** Looked up again on coming back from the system's settings. */
function usePhotoAccessDenied(): boolean {
  const [denied, setDenied] = useState(false);
  useEffect(() => {
    const look = () => void isPhotoAccessDenied().then(setDenied);
    look();
    const subscription = AppState.addEventListener("change", look);
    return () => subscription.remove();
  }, []);
  return denied;
}

export function DataSettings() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const adult = isAdult(useSignedInMember());
  const unsent = useAppSelector(selectUnsentCount);
  const photosDenied = usePhotoAccessDenied();
  const exporting = useExport();
  const [showsNotice, setShowsNotice] = useState(false);

  return (
    <Section title={t("settings.data")}>
      <ListRow
        icon="eye"
        title={t("settings.review.action")}
        detail={t(adult ? "settings.review.detail" : "settings.review.ownDetail")}
        onPress={() => navigation.navigate("ReviewData")}
      />
      {adult && (
        <ListRow
          icon="download"
          title={t("settings.export.action")}
          detail={t("settings.export.detail")}
          end={
            exporting.busy ? <ActivityIndicator aria-label={t("settings.working")} /> : undefined
          }
          disabled={exporting.busy}
          onPress={exporting.start}
        />
      )}
      <ListRow
        icon="upload-cloud"
        title={t("sync.unsent.title")}
        detail={unsent ? t("settings.unsent", { count: unsent }) : t("sync.unsent.none")}
        onPress={() => navigation.navigate("UnsentChanges")}
      />
      <ListRow icon="shield" title={t("settings.notice")} onPress={() => setShowsNotice(true)} />
      {adult && photosDenied && <PhotoAccessNotice />}
      <Sheet
        visible={showsNotice}
        title={t("settings.notice")}
        onClose={() => setShowsNotice(false)}
      >
        <ConsentNotice />
      </Sheet>
      <PrivacyLink />
    </Section>
  );
}
