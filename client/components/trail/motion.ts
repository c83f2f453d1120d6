import type { ViewStyle } from "react-native";

/**
 * A movement as keyframes, which the platform plays off the JavaScript thread, so that no render
 * can stall it. `poseAt` takes the share of the time that has passed. It rests in its last pose.
 */
export function motion(duration: number, poses: number, poseAt: (time: number) => ViewStyle) {
  const times = Array.from({ length: duration > 0 ? poses + 1 : 0 }, (_, n) => n / poses);
  const frames = times.map((time) => [`${(time * 100).toFixed(2)}%`, poseAt(time)] as const);
  return {
    ...poseAt(1),
    ...(duration > 0 && {
      animationName: Object.fromEntries(frames),
      animationDuration: duration,
      animationTimingFunction: "linear" as const,
    }),
  };
}
