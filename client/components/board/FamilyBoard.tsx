import { type Day, type Member, weekdayOf } from "@family-trail/core";
import { StackActions, useNavigation } from "@react-navigation/native";
import { useEffect } from "react";
import { useTranslation } from "react-i18next";
import { usePref } from "@/hooks/usePref";
import { useTextScale } from "@/hooks/useTextScale";
import { weekdayName } from "@/src/i18n/dates";
import { Columns } from "./Columns";
import { Faces } from "./Faces";
import { columnsIn, screenful } from "./layout";
import { LockedHeader } from "./LockedHeader";
import { NightShade, useIsDimmed } from "./NightShade";
import { StayAwake } from "./StayAwake";
import { useArrangement } from "./useArrangement";
import { usePage } from "./usePage";

interface FamilyBoardProps {
  onBoard: Member[];
  /** Whose face was last tapped. */
  chosen: Member;
  remindedDay?: Day;
}

const LARGE_TITLE_FROM = 360;

/** An album or a trail that a child walked away from gives way to the board after this long. */
const COME_BACK_MS = 5 * 60_000;

function useComesBack() {
  const navigation = useNavigation();
  useEffect(() => {
    let timer: ReturnType<typeof setTimeout> | undefined;
    const comeBack = () => navigation.dispatch(StackActions.popToTop());
    const stops = [
      navigation.addListener("blur", () => void (timer = setTimeout(comeBack, COME_BACK_MS))),
      navigation.addListener("focus", () => clearTimeout(timer)),
      () => clearTimeout(timer),
    ];
    return () => stops.forEach((stop) => stop());
  }, [navigation]);
}

/** The children's steps side by side, on a screen that is left on. */
export function FamilyBoard(props: FamilyBoardProps) {
  const isDimmed = useIsDimmed();
  useComesBack();
  return (
    <>
      <StayAwake />
      {isDimmed ? <NightShade onBoard={props.onBoard} /> : <Awake {...props} />}
    </>
  );
}

function Awake({ onBoard, chosen, remindedDay }: FamilyBoardProps) {
  const { t } = useTranslation();
  const arrangement = useArrangement();
  const [, choose] = usePref("childViewMemberId");
  const page = usePage();
  const { count, width } = columnsIn(
    page.width,
    page.isSideways ? 1 : onBoard.length,
    useTextScale(),
  );
  const shown = screenful(onBoard, chosen, count);
  const faces = count < onBoard.length && <Faces all={onBoard} shown={shown} onChoose={choose} />;
  const header = (
    <LockedHeader
      title={t("child.board.moment", {
        weekday: weekdayName(weekdayOf(arrangement.day)),
        context: arrangement.part,
      })}
      titleSize={count > 1 ? "display" : page.width >= LARGE_TITLE_FROM ? "title" : "heading"}
      leaveLabel={t("child.board.leave")}
      wide={count > 1}
      faces={faces}
    />
  );
  return <Columns foldsTheRest {...{ header, shown, arrangement, remindedDay, width }} />;
}
