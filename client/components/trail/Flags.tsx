import { BANNER_TEXT, type hangBanners, type NamedFlag } from "@family-trail/core/trail";
import { useTranslation } from "react-i18next";
import { AppText, Touchable } from "@/components/ui";
import { sizes } from "@/constants/theme";
import { usePalette } from "@/hooks/usePalette";
import { FLAG_INK } from "./art/markers";
import { overBox, overDisc } from "./placing";
import type { OnOpen } from "./TrailSheet";

interface FlagsProps extends ReturnType<typeof hangBanners> {
  scale: number;
  onOpen: OnOpen;
}

/** The milestones' names. A tap on one, or on a pennant's stone, gives it at the reader's own size. */
export function Flags({ banners, pennants, scale, onOpen }: FlagsProps) {
  const { t } = useTranslation();
  const waitingInk = usePalette().isDark ? FLAG_INK.waitingAtNight : FLAG_INK.waiting;
  const button = ({ stepId, planted, title }: NamedFlag) => ({
    role: "button" as const,
    "aria-label": t(planted ? "trail.flagPlanted" : "trail.flagWaiting", { title }),
    onPress: () => onOpen({ flag: stepId }),
  });
  const lettering = { fontSize: BANNER_TEXT.size * scale, lineHeight: BANNER_TEXT.line * scale };
  return (
    <>
      {banners.map(({ flag, pole, lines, ...cloth }) => {
        const height = Math.max(cloth.height, sizes.touch / scale);
        const target = { ...cloth, height, y: cloth.y - (height - cloth.height) / 2 };
        // The swallow tail is at the end away from the pole.
        const [start, end] = pole.x === cloth.x ? [3, 8] : [8, 3];
        return (
          <Touchable
            key={flag.stepId}
            {...button(flag)}
            style={[
              overBox(target, scale),
              { paddingStart: start * scale, paddingEnd: end * scale },
            ]}
          >
            <AppText
              testID="flag-name"
              variant="label"
              center
              numberOfLines={lines}
              allowFontScaling={false}
              style={[lettering, { color: flag.planted ? FLAG_INK.planted : waitingInk }]}
            >
              {flag.title}
            </AppText>
          </Touchable>
        );
      })}
      {pennants.map(
        ({ flag, stone }) =>
          !flag.planted && (
            <Touchable key={flag.stepId} {...button(flag)} style={overDisc(stone, scale)} />
          ),
      )}
    </>
  );
}
