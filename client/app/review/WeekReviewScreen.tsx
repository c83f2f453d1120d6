import { Screen } from "@/components/ui";

export function WeekReviewScreen() {
  return <Screen title="WeekReview">{null}</Screen>;
}
