import { type ExportOutline, ImportProblem, outlineOfExport } from "@family-trail/core/export";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { MOST_FILE_BYTES, pickFile } from "@/src/services/export/pickFile";

/** The export that the parent has chosen, or why the last file was of no use. */
export function useExportFile() {
  const { t } = useTranslation();
  const [chosen, setChosen] = useState<{
    file?: ExportOutline & { text: string };
    problem?: string;
  }>({});

  async function choose() {
    try {
      const picked = await pickFile();
      if (picked === "tooLarge") {
        setChosen({ problem: t("auth.import.tooLarge", { megabytes: MOST_FILE_BYTES / 1e6 }) });
      } else if (picked !== "cancelled") {
        setChosen({ file: { ...outlineOfExport(picked.text), ...picked } });
      }
    } catch (error) {
      const code = error instanceof ImportProblem ? error.code : "other";
      setChosen({ problem: t(`auth.failures.${code}`) });
    }
  }

  return { ...chosen, choose };
}
