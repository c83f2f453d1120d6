import { memo } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { CheerButton } from "@/components/cheers/CheerButton";
import { AppText, Icon, Touchable } from "@/components/ui";
import { radii, sizes, spacing, typeScale } from "@/constants/theme";
import { usePalette } from "@/hooks/usePalette";
import { useLargeText, useTextScale } from "@/hooks/useTextScale";
import { dotted } from "@/src/i18n/lists";
import { ReceivedCheers } from "./ReceivedCheers";
import { countWords, spokenRow, timeWords } from "./rowWords";
import { StepPicture } from "./StepPicture";
import { TICK_SIZE, TickTarget } from "./TickTarget";
import { useRowFacts } from "./useRowFacts";
import type { Row } from "./useTick";

interface StepRowProps extends Row {
  /** Said before the time, where the row's place does not tell whose or which day it is. */
  lead?: string;
  /** Replaces the time and the goal. */
  detail?: string;
  /** Gives the row a menu button. */
  onMenu?: (row: Row) => void;
}

const CHEER_WIDTH = { full: 94, iconOnly: sizes.touch };
/** Below this window width the Cheer button drops its word. */
const WIDE_ENOUGH = 375;

/**
 * One occurrence, ticked by a tap anywhere on it. All that a tick changes stays on one line of
 * fixed height, so the row keeps its size.
 */
export const StepRow = memo(function StepRow({ lead, detail, onMenu, ...row }: StepRowProps) {
  const { t } = useTranslation();
  const palette = usePalette();
  const textScale = useTextScale();
  const stacked = useLargeText();
  const iconOnly = useWindowDimensions().width < WIDE_ENOUGH;
  const facts = useRowFacts(row);
  if (!facts) return null;

  const { step, doneOn, tickedBy, isViewers } = facts;
  const isDone = doneOn !== null;
  const when = dotted(lead, timeWords(facts));
  const about = detail ?? dotted(when, facts.goalTitle);
  const tally = dotted(countWords(facts), tickedBy && t("today.row.by", { name: tickedBy }));
  const hasCheer = isDone && (!isViewers || facts.cheerCount > 0);
  const cheerWidth = CHEER_WIDTH[iconOnly || isViewers ? "iconOnly" : "full"];
  const endPadding = onMenu ? sizes.touch - spacing.xs : 14;

  const picture = <StepPicture step={step} size={26} />;
  const title = <AppText variant="bodyStrong">{step.title}</AppText>;

  return (
    <View testID="step-row">
      <TickTarget
        row={row}
        facts={facts}
        label={spokenRow(facts, about)}
        boxStyle={stacked && [styles.stackedBox, { end: endPadding }]}
        style={stacked ? styles.stack : [styles.line, { paddingEnd: endPadding }]}
      >
        {stacked ? (
          <>
            <View style={styles.controls}>{picture}</View>
            <View style={styles.stackedWords}>
              {title}
              <AppText variant="caption" tone="secondary">
                {about}
              </AppText>
              <Caption text={tally || " "} />
            </View>
          </>
        ) : (
          <>
            {picture}
            <View style={styles.words}>
              {title}
              <View style={[styles.secondLine, hasCheer && { paddingEnd: cheerWidth }]}>
                <DetailLine
                  about={hasCheer || tickedBy ? (detail ?? when) : about}
                  tally={tally}
                  wholeOrNothing={isDone}
                  height={typeScale.caption.lineHeight * textScale}
                />
              </View>
            </View>
          </>
        )}
      </TickTarget>
      {hasCheer && (
        <View
          style={[
            styles.cheer,
            stacked ? styles.amongControls : styles.onSecondLine,
            { end: endPadding + TICK_SIZE + spacing.sm },
          ]}
        >
          {isViewers ? (
            <ReceivedCheers facts={facts} size={16} />
          ) : (
            <CheerButton
              stepId={step.id}
              memberId={facts.doneForId}
              date={doneOn}
              iconOnly={iconOnly}
            />
          )}
        </View>
      )}
      {onMenu && (
        <Touchable
          role="button"
          aria-label={t("today.row.menu", { title: step.title })}
          onPress={() => onMenu(row)}
          style={[styles.menu, stacked ? styles.amongControls : styles.fullHeight]}
        >
          <Icon name="more-vertical" size={18} color={palette.secondary} />
        </Touchable>
      )}
    </View>
  );
});

function Caption({ text, keepWhole }: { text: string; keepWhole?: boolean }) {
  return (
    <AppText
      variant="caption"
      tone="secondary"
      numberOfLines={1}
      style={keepWhole ? styles.whole : styles.shrinking}
    >
      {text}
    </AppText>
  );
}

interface DetailLineProps {
  about: string;
  tally: string;
  /** When `about` does not fit it wraps out of sight, where otherwise it would be cut short. */
  wholeOrNothing: boolean;
  height: number;
}

/** Laid out from its end, so that the tally is the last thing to give way. */
function DetailLine({ about, tally, wholeOrNothing, height }: DetailLineProps) {
  return (
    <View style={[styles.detail, wholeOrNothing && styles.wrapping, { height }]}>
      {!!tally && <Caption text={tally} keepWhole />}
      {!!about && <Caption text={tally ? `${about} ·` : about} />}
    </View>
  );
}

const CONTROLS_HEIGHT = 52;

const styles = StyleSheet.create({
  line: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    paddingStart: spacing.md,
    paddingTop: 9,
    paddingBottom: 5,
    borderRadius: radii.md,
  },
  words: { flex: 1, paddingStart: 2 },
  secondLine: { minHeight: 28, justifyContent: "center" },
  detail: {
    flexDirection: "row-reverse",
    justifyContent: "flex-end",
    columnGap: 3,
    overflow: "hidden",
  },
  wrapping: { flexWrap: "wrap" },
  whole: { flexShrink: 0, maxWidth: "100%" },
  shrinking: { flexShrink: 1 },
  stack: { paddingStart: spacing.md, paddingBottom: spacing.sm, borderRadius: radii.md },
  controls: {
    height: CONTROLS_HEIGHT,
    flexDirection: "row",
    alignItems: "center",
  },
  stackedBox: { position: "absolute", top: (CONTROLS_HEIGHT - TICK_SIZE) / 2 },
  stackedWords: { paddingEnd: spacing.md },
  cheer: { position: "absolute", justifyContent: "center", pointerEvents: "box-none" },
  onSecondLine: { bottom: -2, height: sizes.touch },
  amongControls: { top: 0, height: CONTROLS_HEIGHT },
  fullHeight: { top: 0, bottom: 0 },
  menu: {
    position: "absolute",
    end: -spacing.xs,
    width: sizes.touch,
    alignItems: "center",
    justifyContent: "center",
  },
});
