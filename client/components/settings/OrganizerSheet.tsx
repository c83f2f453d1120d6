import { membersOf } from "@family-trail/core";
import { mayBecomeOrganizer } from "@family-trail/core/accounts";
import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { AppText, Button, ListRow, MemberAvatar, Sheet } from "@/components/ui";
import { useFamily } from "@/hooks/useFamily";
import { useExport } from "./useExport";

interface OrganizerSheetProps {
  onDeleteFamily: () => void;
  onClose: () => void;
}

/** What the Organizer can do in place of deleting their account. */
export function OrganizerSheet({ onDeleteFamily, onClose }: OrganizerSheetProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const successors = useFamily(membersOf).filter(mayBecomeOrganizer);
  const exporting = useExport();

  function open(memberId: string) {
    onClose();
    navigation.navigate("MemberEditor", { memberId });
  }

  return (
    <Sheet visible title={t("settings.deleteAccount.organizerTitle")} onClose={onClose}>
      <AppText tone="secondary">
        {t(`settings.deleteAccount.${successors.length > 0 ? "handOver" : "soleAdult"}`)}
      </AppText>
      {successors.map(({ id, displayName }) => (
        <ListRow
          key={id}
          title={displayName}
          start={<MemberAvatar memberId={id} />}
          onPress={() => open(id)}
        />
      ))}
      {successors.length === 0 && (
        <>
          <Button
            variant="secondary"
            label={t("settings.export.action")}
            loading={exporting.busy}
            onPress={exporting.start}
          />
          <Button
            variant="danger"
            label={t("settings.deleteFamily.action")}
            onPress={onDeleteFamily}
          />
        </>
      )}
    </Sheet>
  );
}
