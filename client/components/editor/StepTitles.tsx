import { useTranslation } from "react-i18next";
import { TextField } from "@/components/ui";
import { PicturePicker } from "./PicturePicker";
import { pictureOf } from "./readStepValues";
import type { StepValues } from "./stepValues";
import { TitleList } from "./TitleList";
import type { EditorFormOf } from "./useEditorForm";

/** One title with its picture, or a list of them. */
export function StepTitles({ form, room }: { form: EditorFormOf<StepValues>; room: number }) {
  const { t } = useTranslation();
  const { values, set, errorOf } = form;
  const { list, title } = values;
  if (list) {
    return (
      <TitleList
        list={list}
        room={room}
        error={errorOf("list", list.lines.length > 0)}
        onChange={(typed) => set("list", typed)}
      />
    );
  }
  return (
    <TextField
      label={t("editor.step.title")}
      placeholder={t("editor.step.titlePlaceholder")}
      value={title}
      error={errorOf("title", title.trim() !== "")}
      onChangeText={(text) => set("title", text)}
      autoFocus={title === ""}
      returnKeyType="done"
      start={
        <PicturePicker
          value={pictureOf(values)}
          title={title}
          onChange={(picture) => set("picture", picture)}
        />
      }
    />
  );
}
