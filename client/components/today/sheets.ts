/** What Today opens on a tap. Reach them through `loadSheet`, so that a launch does without them. */
export { PinSetup } from "@/components/child/PinSetup";
export { CalendarSheet } from "./CalendarSheet";
export { QuickAddSheet } from "./QuickAddSheet";
export { RestSheet } from "./rest/RestSheet";
export { RowMenu } from "./RowMenu";
