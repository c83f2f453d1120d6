import { t } from "i18next";
import { Component, type ReactNode } from "react";
import { StyleSheet } from "react-native";
import { EmptyState, Screen } from "@/components/ui";
import { reportCrash } from "@/src/services/crash/crashSink";
import { watchUncaught } from "@/src/services/crash/uncaught";
import { endLaunchAfterPaint } from "@/src/services/launch";

interface CrashGuardProps {
  children: ReactNode;
}

/** Reports every error that nothing else caught, and offers a way on after one in a screen. */
export class CrashGuard extends Component<CrashGuardProps, { crashed: boolean }> {
  override state = { crashed: false };
  private stopWatching?: () => void;

  static getDerivedStateFromError() {
    return { crashed: true };
  }

  override componentDidMount() {
    this.stopWatching = watchUncaught(reportCrash);
  }

  override componentWillUnmount() {
    this.stopWatching?.();
  }

  override componentDidCatch(error: unknown) {
    void reportCrash(error, "render");
    // Unsent changes must leave even if the first screen never appears.
    endLaunchAfterPaint();
  }

  override render() {
    if (!this.state.crashed) return this.props.children;
    const retry = () => this.setState({ crashed: false });
    return (
      <Screen contentStyle={styles.centered}>
        <EmptyState
          icon="compass"
          title={t("auth.crash.title")}
          message={t("auth.crash.message")}
          action={{ label: t("auth.crash.retry"), onPress: retry }}
        />
      </Screen>
    );
  }
}

const styles = StyleSheet.create({
  centered: { justifyContent: "center" },
});
