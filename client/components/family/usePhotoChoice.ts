import { useRef, useState } from "react";
import {
  type AvatarProblem,
  pickAvatar,
  type PickedAvatar,
} from "@/src/services/photos/pickAvatar";

export type PhotoChoice = ReturnType<typeof usePhotoChoice>;

/** Picking and shrinking a photo takes a while, and a form that is saved meanwhile waits for it. */
export function usePhotoChoice() {
  const underWay = useRef<Promise<PickedAvatar | null>>(null);
  const [isBusy, setBusy] = useState(false);
  const [problem, setProblem] = useState<AvatarProblem>();

  async function choose(onPicked: (jpeg: string) => void) {
    setBusy(true);
    underWay.current = pickAvatar();
    const picked = await underWay.current;
    underWay.current = null;
    setBusy(false);
    if (!picked) return;
    setProblem("problem" in picked ? picked.problem : undefined);
    if ("jpeg" in picked) onPicked(picked.jpeg);
  }

  /** A form's values with the photo that was on its way. Null if that photo failed. */
  async function completed<Values extends { jpeg: string | null }>(values: Values) {
    const picked = await underWay.current;
    return picked && "problem" in picked ? null : { ...values, ...picked };
  }

  return { isBusy, problem, choose, completed };
}
