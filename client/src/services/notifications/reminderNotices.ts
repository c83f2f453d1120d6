import {
  dayOf,
  type FamilyData,
  planReminders,
  remindableMembers,
  type Reminder,
  type ReminderNotice,
} from "@family-trail/core";
import { t } from "i18next";
import { formatDay, formatTime } from "@/src/i18n/dates";
import { wallClock } from "@/src/services/wallClock";
import type { PhoneState } from "@/src/store/rootReducer";
import { selectFamily, selectSignedInMember } from "@/src/store/selectors";
import type { TimedNotice } from "./notifier.types";

/** Past this many notices, a system with room for more gets those of the next four weeks. */
const ALWAYS_PLANNED = 60;
const FOUR_WEEKS_MS = 28 * 24 * 3_600_000;

function describe(data: FamilyData, selfId: string, { stepId, ownerId, date, at }: Reminder) {
  const step = data.steps[stepId];
  const name = data.members[ownerId]?.displayName ?? "";
  const whose =
    ownerId === selfId ? t("reminders.notice.yours") : t("reminders.notice.whose", { name });
  const time = formatTime(step?.timeOfDay ?? at);
  return {
    name: t("reminders.notice.one", { picture: step?.picture, step: step?.title }),
    detail:
      date === dayOf(at)
        ? t("reminders.notice.when", { whose, time })
        : t("reminders.notice.movedFrom", { whose, time, day: formatDay(date) }),
  };
}

/** It never says that a step is undone, because another phone may have ticked it meanwhile. */
function word(data: FamilyData, selfId: string, { reminders }: ReminderNotice) {
  const lines = reminders.map((reminder) => describe(data, selfId, reminder));
  const [only] = lines;
  if (only && lines.length === 1) return { title: only.name, body: only.detail };
  return {
    title: t("reminders.notice.several", { count: lines.length }),
    body: lines
      .map(({ name, detail }) => t("reminders.notice.line", { step: name, detail }))
      .join("\n"),
  };
}

function soonestNotices(state: PhoneState, after: number, limit: number): TimedNotice[] {
  const data = selectFamily(state);
  const self = selectSignedInMember(state);
  const memberIds = remindableMembers(data, self)
    .map((member) => member.id)
    .filter((id) => !state.prefs.mutedMemberIds.includes(id));
  if (memberIds.length === 0) return [];
  const clock = wallClock();
  const planned = planReminders(data, {
    now: new Date(clock.wallTimeOf(after)),
    memberIds,
    quiet: state.prefs,
    limit,
  });
  return planned.flatMap((notice): TimedNotice[] => {
    const [first] = notice.reminders;
    if (!first) return [];
    const at = clock.instantOf(notice.at);
    const target = { opens: "list", memberId: first.ownerId, date: first.date } as const;
    return [{ id: `reminder:${at}`, at, target, ...word(data, self.id, notice) }];
  });
}

/**
 * The notices that this phone owes after a moment. Child view does not change them. Nothing refills
 * them on a phone that stays offline with the app closed, so a last one says when they have run out.
 */
export function reminderNotices(state: PhoneState, after: number, capacity: number): TimedNotice[] {
  const soonest = soonestNotices(state, after, capacity + 1);
  const planned = soonest
    .slice(0, capacity)
    .filter(({ at }, index) => index < ALWAYS_PLANNED || at < after + FOUR_WEEKS_MS);
  const firstLeftOut = soonest[planned.length];
  if (!firstLeftOut) return planned;
  return [
    ...planned,
    {
      id: `ranOut:${firstLeftOut.at}`,
      at: firstLeftOut.at,
      title: t("reminders.ranOut.title"),
      body: t("reminders.ranOut.body"),
      target: { opens: "app" },
    },
  ];
}
