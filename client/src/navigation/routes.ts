import type { Day } from "@family-trail/core";
import type { NavigatorScreenParams } from "@react-navigation/native";
import type { NativeStackScreenProps } from "@react-navigation/native-stack";
import type { ComponentType } from "react";
import type { GoalEditorParams, StepEditorParams } from "@/components/editor/editorParams";

export type TabRoutes = {
  Today: undefined;
  Goals: undefined;
  Schedule: undefined;
};

export type StackRoutes = {
  Welcome: undefined;
  ProviderSignIn: undefined;
  Consent: undefined;
  FamilySetup: undefined;
  FamilyImport: undefined;
  CodeEntry: undefined;

  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  GoalDetail: { goalId: string };
  GoalEditor: GoalEditorParams | undefined;
  StepEditor: StepEditorParams;
  TemplatePicker: { childId?: string } | undefined;
  TemplatePreview: { templateId: string; childId?: string };
  Album: { memberId: string };
  Keepsakes: { memberId: string };
  Cheers: undefined;
  Insights: undefined;
  WeekReview: undefined;
  Family: undefined;
  MemberEditor: { memberId?: string } | undefined;
  Settings: undefined;
  ReviewData: undefined;
  UnsentChanges: undefined;

  BoardSetup: undefined;
  ChildHome: { remindedDay?: Day } | undefined;
  ChildTrails: undefined;
  ChildUnlock: undefined;
};

export type RouteProps<Name extends keyof StackRoutes> = NativeStackScreenProps<StackRoutes, Name>;

/** "Tabs" is not a screen, but the navigator of three. */
export type ScreenName = Exclude<keyof StackRoutes, "Tabs"> | keyof TabRoutes;
export type ScreenProps = { [Name in keyof StackRoutes]: RouteProps<Name> } & Record<
  keyof TabRoutes,
  object
>;
export type ScreenLoaders = { [Name in ScreenName]: () => ComponentType<ScreenProps[Name]> };

declare global {
  // Types `useNavigation()` everywhere.
  // eslint-disable-next-line @typescript-eslint/no-namespace
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type
    interface RootParamList extends StackRoutes {}
  }
}
