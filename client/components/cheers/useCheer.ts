import {
  type CheerEmoji,
  cheersOn,
  type CompletionKey,
  isPresent,
  logOf,
} from "@family-trail/core";
import { t } from "i18next";
import { shallowEqual } from "react-redux";
import { useCommit } from "@/hooks/useCommit";
import { useFamily, useViewer } from "@/hooks/useFamily";
import { haptic } from "@/src/services/haptics";

/** The viewer's cheer for one completion: whether there can be one, which was sent, and sending it. */
export function useCheer({ stepId, memberId, date }: CompletionKey) {
  const commit = useCommit();
  const viewerId = useViewer().id;
  const { cheerable, sent, ...names } = useFamily(
    (data) => ({
      cheerable:
        memberId !== viewerId &&
        isPresent(data, memberId) &&
        logOf(data, stepId).isTickedFor(memberId, date),
      sent: cheersOn(data, { stepId, memberId, date }).find((c) => c.fromId === viewerId)?.emoji,
      name: data.members[memberId]?.displayName ?? "",
      step: data.steps[stepId]?.title ?? "",
    }),
    shallowEqual,
  );
  return {
    cheerable,
    sent,
    names,
    label: sent
      ? t("cheers.cheeredLabel", { ...names, emoji: sent })
      : t("cheers.cheerLabel", names),
    send(emoji: CheerEmoji) {
      if (commit({ type: "cheer.send", stepId, date, toId: memberId, emoji })) haptic("select");
    },
  };
}
