import { daySchema, idSchema } from "@family-trail/core";
import * as z from "zod/mini";

/** What a tap on a notice opens. It comes back from the system, so it is read as outside input. */
export const noticeTargetSchema = z.discriminatedUnion("opens", [
  z.object({ opens: z.literal("list"), memberId: idSchema, date: daySchema }),
  z.object({ opens: z.literal("cheers") }),
  z.object({ opens: z.literal("app") }),
]);
export type NoticeTarget = z.infer<typeof noticeTargetSchema>;

export interface LocalNotice {
  /** Scheduling a notice replaces a pending one with the same id. */
  id: string;
  title: string;
  body: string;
  target: NoticeTarget;
}

export interface TimedNotice extends LocalNotice {
  at: number;
}

export interface PendingNotice {
  id: string;
  title: string | null;
  body: string | null;
  target: NoticeTarget | undefined;
}

export type NoticePermission = "granted" | "denied" | "undecided" | "unsupported";

/** The device's own notifications. Nothing here reaches a push service. */
export interface Notifier {
  permission(): Promise<NoticePermission>;
  askPermission(): Promise<NoticePermission>;
  /** Opens the system's page for this app, where there is one. */
  openSettings?: () => void;
  /** Opens Android's "Alarms and reminders", without which a notice can be an hour late. */
  openExactAlarmSettings?: () => void;
  /** Whether pending notices can lose their alarms while the app is away. */
  losesAlarms: boolean;
  /** How many reminders may wait at once. */
  capacity: number;
  pending(): Promise<PendingNotice[]>;
  schedule(notice: TimedNotice): Promise<void>;
  cancel(id: string): Promise<void>;
  show(notice: LocalNotice): Promise<void>;
  /** Removes pending and shown notices, which hold names. */
  clear(): Promise<void>;
  /** Tells of taps, the one that launched the app included. Gives the way to stop. */
  onOpen(listener: (target: NoticeTarget) => void): () => void;
}
