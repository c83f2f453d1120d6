import { currentPlan, goalProgress, goalsOf, stepsOf } from "@family-trail/core";
import { GUARDIAN, TEEN } from "@family-trail/core/testing";
import { screen } from "@testing-library/react-native";
import { family, open, press, route, sent, type } from "./editing";

const listed = () =>
  screen
    .queryAllByRole("button", { name: /steps · about/ })
    .map(({ props }) => props.accessibilityLabel);

it("finds ready-made goals by word and by age, and offers a way on when none fits", async () => {
  open("TemplatePicker");
  expect(listed()).toHaveLength(29);
  await type("Search", "Money");
  await press("13 to 17 years", "radio");
  expect(listed()).toEqual(["Run my own budget, 8 steps · about 13 to 17 years"]);
  await type("Search", "unicycle");
  expect(screen.getByText("No ready-made goal fits")).toBeTruthy();
  await press("Write your own goal");
  expect(route()).toBe("GoalEditor");
});

it("fits a ready-made goal to the family's week before saving it", async () => {
  family.addStep("Choir", { recurrence: "weekly", weekdays: [4] });
  family.addStep("Judo", { recurrence: "weekly", weekdays: [4] });
  const app = open("TemplatePreview", { templateId: "ride-a-bike" });
  expect(screen.getByText("Adds 1 step to Mia’s busiest day")).toBeTruthy();
  expect(screen.getByText("Thursday would have 3 steps.")).toBeTruthy();

  await press(/^Change Helmet on/);
  await press("Thursday", "checkbox");
  await press("Update step");
  expect(screen.getByText("Adds nothing to Mia’s busiest day")).toBeTruthy();
  await press(/^Change Check the tyres/);
  await press("Alex", "radio");
  await press("Update step");
  await press(/^Change Glide/);
  await press("Done already", "switch");
  await press("Update step");
  await press(/^Leave out Play red light/);
  await press("Leo", "radio");
  expect(screen.getByText(/written for about 4 to 8 years/)).toBeTruthy();
  expect(sent(app)).toEqual([]);
  await press("Save goal for Leo");

  const { id } = goalsOf(app.family()).at(-1);
  const steps = stepsOf(app.family(), id);
  expect(steps).toHaveLength(7);
  expect(steps.slice(1, 3).map(currentPlan)).toMatchObject([
    { ownerId: TEEN, weekdays: [2, 6] },
    { ownerId: GUARDIAN, weekdays: [5] },
  ]);
  expect(goalProgress(app.family(), id).done).toBe(1);
});
