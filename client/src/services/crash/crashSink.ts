import { buildCrashReport, type CrashReport } from "@family-trail/core/accounts";
import Constants from "expo-constants";
import { Platform } from "react-native";
import { loadClients } from "@/src/services/http/loadClients";

export interface CrashSink {
  send(report: CrashReport): Promise<unknown>;
}

export const serverCrashSink: CrashSink = {
  send: (report) => loadClients().then(({ http }) => http.post("/crash", report)),
};

const consoleCrashSink: CrashSink = {
  send: async (report) => console.warn("Crash report", JSON.stringify(report)),
};

const MOST_REPORTS_PER_LAUNCH = 10;

/** Gives a function that reports a thrown value, and never throws or floods in its turn. */
export function crashReporter(sink: CrashSink) {
  let sent = 0;
  return async (thrown: unknown, source: CrashReport["source"]): Promise<void> => {
    if (sent++ >= MOST_REPORTS_PER_LAUNCH) return;
    const report = buildCrashReport(thrown, {
      source,
      platform: Platform.select({ ios: "ios", android: "android", default: "web" }),
      appVersion: Constants.expoConfig?.version,
      systemVersion: Platform.OS === "web" ? undefined : String(Platform.Version),
    });
    await sink.send(report).catch(() => undefined);
  };
}

export const reportCrash = crashReporter(__DEV__ ? consoleCrashSink : serverCrashSink);
