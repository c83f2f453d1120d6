import { t } from "i18next";
import { memo, type ReactNode } from "react";
import {
  type StyleProp,
  StyleSheet,
  useWindowDimensions,
  View,
  type ViewStyle,
} from "react-native";
import { CheerButton } from "@/components/cheers/CheerButton";
import { AppText, Icon, TickBox, Touchable } from "@/components/ui";
import { radii, shadows, sizes, spacing } from "@/constants/theme";
import { usePalette } from "@/hooks/usePalette";
import { useLargeText } from "@/hooks/useTextScale";
import { dotted } from "@/src/i18n/lists";
import { ReceivedCheers } from "./ReceivedCheers";
import { countWords, rowNotes, spokenRow, timeWords } from "./rowWords";
import { StepPicture } from "./StepPicture";
import { type Row, useRow } from "./useRow";
import { useTick } from "./useTick";

interface StepRowProps {
  row: Row;
  /** Said before the time, where the row's place does not tell whose or which day it is. */
  lead?: string;
  /** Replaces the time and the goal. */
  detail?: string;
  /** Replaces the count beside Cheer. */
  doneDetail?: string | null;
  /** Gives the row a menu button. */
  onMenu?: (row: Row) => void;
}

export const ROW_HEIGHT = 58;
const TICK_SIZE = 30;
const CAPTION = { variant: "caption", tone: "secondary" } as const;
const CONTROLS_HEIGHT = 52;
const CHEER_WIDTH = { full: 94, iconOnly: sizes.touch };
/** Below this window width the Cheer button drops its word. */
const WIDE_ENOUGH = 375;

/** One occurrence, ticked by a tap anywhere on it. A tick never changes its size. */
export const StepRow = memo(function StepRow({
  row,
  lead,
  detail,
  doneDetail,
  onMenu,
}: StepRowProps) {
  const palette = usePalette();
  const stacked = useLargeText();
  const iconOnly = useWindowDimensions().width < WIDE_ENOUGH;
  const facts = useRow(row);
  if (!facts) return null;

  const { step, isDone, doneOn, tickedBy, isViewers, mayTick } = facts;
  const when = detail ?? dotted(lead, timeWords(facts));
  const about = detail ?? dotted(when, facts.goalTitle);
  const notes = rowNotes(facts);
  const count = countWords(facts);
  const by = tickedBy && t("today.row.by", { name: tickedBy });
  const hasCheer = isDone && (!isViewers || facts.cheerCount > 0);
  const cheerWidth = hasCheer ? CHEER_WIDTH[iconOnly || isViewers ? "iconOnly" : "full"] : 0;
  // The open row's words keep their room, unseen, under the shorter ones that make way for Cheer.
  const isShortened = !stacked && (hasCheer || !!by);
  const endPadding = onMenu ? sizes.touch - spacing.sm : 14;

  return (
    <View testID="step-row">
      <Checkbox
        row={row}
        aria-label={spokenRow(facts, about)}
        disabled={!mayTick}
        style={[{ paddingEnd: endPadding }, stacked && styles.stack]}
        boxStyle={[
          stacked && [styles.stackedBox, { end: endPadding }],
          (facts.weekQuota > 0 || facts.isExtra) && styles.optional,
          !mayTick && styles.off,
        ]}
      >
        <StepPicture step={step} size={26} />
        <View style={stacked ? { marginEnd: spacing.md - endPadding } : styles.words}>
          <AppText variant="bodyStrong">{step.title}</AppText>
          <View style={[styles.caption, stacked && styles.wrapped, isShortened && styles.unseen]}>
            <AppText
              {...CAPTION}
              numberOfLines={stacked || notes ? undefined : 1}
              style={styles.shrinking}
            >
              {notes ? dotted(when, notes) : about}
            </AppText>
            {!notes && !!count && (
              <AppText {...CAPTION} style={styles.count}>
                {stacked ? count : `· ${count}`}
              </AppText>
            )}
          </View>
          {isShortened && (
            <AppText {...CAPTION} numberOfLines={1} style={[styles.shortened, { end: cheerWidth }]}>
              {dotted(doneDetail || count || (!by && when), by)}
            </AppText>
          )}
        </View>
      </Checkbox>
      {hasCheer && doneOn && (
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

interface CheckboxProps {
  row: Row;
  "aria-label": string;
  disabled: boolean;
  style: StyleProp<ViewStyle>;
  boxStyle: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** The card and its box, which are all that a tap renders before it is painted. */
function Checkbox({ row, style, boxStyle, children, ...control }: CheckboxProps) {
  const palette = usePalette();
  const [isDone, toggle] = useTick(row);
  const ground = isDone
    ? { backgroundColor: palette.tintSoft, borderColor: palette.tintBorder }
    : { backgroundColor: palette.raised, borderColor: palette.border };
  return (
    <Touchable
      {...control}
      role="checkbox"
      aria-checked={isDone}
      onPress={toggle}
      style={[styles.card, ground, style]}
    >
      {children}
      <TickBox checked={isDone} size={TICK_SIZE} style={boxStyle} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: {
    ...shadows.soft,
    minHeight: ROW_HEIGHT,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    paddingStart: spacing.md,
    paddingTop: 6,
    paddingBottom: 9,
    borderWidth: 1,
    borderRadius: radii.md,
  },
  stack: { flexDirection: "column", alignItems: "stretch", paddingTop: 9 },
  words: { flex: 1, gap: 1, marginStart: 2 },
  caption: { flexDirection: "row", columnGap: 3 },
  wrapped: { flexDirection: "column" },
  unseen: { opacity: 0 },
  shortened: { position: "absolute", start: 0, bottom: 0 },
  count: { flexShrink: 0 },
  shrinking: { flexShrink: 1 },
  stackedBox: { position: "absolute", top: (CONTROLS_HEIGHT - TICK_SIZE) / 2 },
  optional: { borderStyle: "dashed" },
  off: { opacity: 0.35 },
  cheer: { position: "absolute", justifyContent: "center", pointerEvents: "box-none" },
  onSecondLine: { bottom: -6, height: sizes.touch },
  amongControls: { top: 0, height: CONTROLS_HEIGHT },
  fullHeight: { top: 0, bottom: 0 },
  menu: {
    position: "absolute",
    end: -spacing.sm,
    width: sizes.touch,
    alignItems: "center",
    justifyContent: "center",
    paddingEnd: spacing.sm,
  },
});
