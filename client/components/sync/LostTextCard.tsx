import {
  type ChangeDraft,
  type FamilyData,
  isSameValue,
  LIMITS,
  type OfferedText,
  textLength,
  weekReviewId,
} from "@family-trail/core";
import { t } from "i18next";
import { View } from "react-native";
import { AppText, Card, confirm, showToast } from "@/components/ui";
import { useAppSelector } from "@/hooks/useAppStore";
import { useCommit } from "@/hooks/useCommit";
import { useActor } from "@/hooks/useFamily";
import { formatDay } from "@/src/i18n/dates";
import { selectFamily, selectLostTexts } from "@/src/store/selectors";
import { CardActions, copyAction } from "./CardActions";

/** The notes or the review that a text was written for. */
function placeOf({ about, authorId }: OfferedText, data: FamilyData) {
  if ("goalId" in about) {
    const goal = data.goals[about.goalId];
    return {
      title: t("sync.lost.notes", { title: goal?.title }),
      saved: goal?.notes ?? "",
      limit: LIMITS.notes,
      write: (notes: string, replaces: string): ChangeDraft => ({
        type: "goal.edit",
        ...about,
        fields: { notes: notes || null },
        replaces,
      }),
    };
  }
  return {
    title: t("sync.lost.review", { day: formatDay(about.weekStart, "dayMonth") }),
    saved: data.reviews[weekReviewId(about.weekStart, authorId ?? "")]?.text ?? "",
    limit: LIMITS.reviewText,
    write: (text: string, replaces: string): ChangeDraft => ({
      type: "review.write",
      ...about,
      text,
      replaces,
    }),
  };
}

/** Offers an author the words that another phone's write replaced, beside those that won. */
export function LostTextCard({ offered }: { offered: OfferedText }) {
  const commit = useCommit();
  const { title, saved, limit, write } = placeOf(offered, useAppSelector(selectFamily));
  const dismissal: ChangeDraft = {
    type: "text.dismiss",
    about: offered.about,
    writtenAt: offered.at,
  };
  const both = `${saved}\n\n${offered.text}`;

  function putBack() {
    if (!commit(write(offered.text, saved))) return;
    // Undo claims to have seen nothing, so that these words are on offer again.
    showToast(t("sync.lost.used"), { undo: () => commit(write(saved, "")) });
  }

  function keepBoth() {
    if (commit(write(both, saved), dismissal)) showToast(t("sync.lost.used"));
  }

  async function dismiss() {
    const isSure = await confirm({
      title: t("sync.lost.dismissQuestion"),
      message: t("sync.lost.dismissMessage"),
      confirmLabel: t("sync.lost.dismiss"),
      danger: true,
    });
    if (isSure) commit(dismissal);
  }

  return (
    <Card>
      <View>
        <AppText variant="bodyStrong">{title}</AppText>
        <AppText variant="caption" tone="secondary">
          {t("sync.lost.why")}
        </AppText>
      </View>
      <View>
        <AppText variant="label">{t("sync.lost.yours")}</AppText>
        <AppText selectable>{offered.text}</AppText>
      </View>
      <View>
        <AppText variant="label" tone="secondary">
          {t("sync.lost.saved")}
        </AppText>
        <AppText selectable tone="secondary">
          {saved || t("sync.lost.nothing")}
        </AppText>
      </View>
      <CardActions
        subject={title}
        others={[{ label: t("sync.lost.dismiss"), onPress: dismiss }, copyAction(offered.text)]}
        main={[
          !!saved && textLength(both) <= limit && { label: t("sync.lost.both"), onPress: keepBoth },
          { label: t("sync.lost.use"), onPress: putBack },
        ]}
      />
    </Card>
  );
}

/** The offers for one goal's notes or one week's review, to show beside them. */
export function LostTexts({ about }: Pick<OfferedText, "about">) {
  const offers = useAppSelector(selectLostTexts);
  if (useActor().inChildView) return null;
  return offers
    .filter((offered) => isSameValue(offered.about, about))
    .map((offered) => <LostTextCard key={offered.text} offered={offered} />);
}
