import type { ReactNode } from "react";
import type { TouchableProps } from "@/components/ui/Touchable";

export interface MultiTouchableProps extends Pick<
  TouchableProps,
  "role" | "aria-label" | "aria-checked" | "aria-expanded" | "onPress" | "style" | "testID"
> {
  disabled?: boolean;
  children: ReactNode;
}

/** A young child presses long and slides a little. A hand that leans on the screen is no tap. */
export const TAP = { maxMs: 2000, maxDistance: 16 };
