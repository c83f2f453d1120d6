import { useState } from "react";
import type { ListScope } from "@/hooks/useShownList";
import { loadSheet } from "@/src/navigation/loadScreen";

const QuickAddSheet = loadSheet("QuickAddSheet");

interface QuickAddProps {
  /** Null while the sheet is closed. */
  scope: ListScope | null;
  onClose: () => void;
}

/** A step for one person, on or from one day. It stays mounted, so a title outlives a slip. */
export function QuickAdd({ scope, onClose }: QuickAddProps) {
  const [title, setTitle] = useState("");
  return scope && <QuickAddSheet {...scope} {...{ title, setTitle, onClose }} />;
}
