import { useState } from "react";
import { useTranslation } from "react-i18next";
import { AppText, Button, Fold, ListRow } from "@/components/ui";
import type { RecordList } from "./memberRecords";

interface RecordFoldProps {
  list: RecordList;
}

const PAGE = 25;

export function RecordFold({ list }: RecordFoldProps) {
  const { t } = useTranslation();
  const [shown, setShown] = useState(0);
  const { title, count } = list;
  return (
    <Fold title={title} count={count} open={shown > 0} onToggle={() => setShown(shown ? 0 : PAGE)}>
      {count === 0 && <AppText tone="secondary">{t("settings.review.nothing")}</AppText>}
      {list.lines(shown).map((line, index) => (
        <ListRow key={index} {...line} />
      ))}
      {count > shown && (
        <Button
          compact
          variant="quiet"
          label={t("settings.review.more")}
          onPress={() => setShown(shown + 4 * PAGE)}
        />
      )}
    </Fold>
  );
}
