/* eslint-disable @typescript-eslint/no-require-imports -- a screen is evaluated when it is first opened, which keeps launch quick */
import type { Attributes, ComponentProps, ComponentType } from "react";
import * as todaySheets from "@/components/today/sheets";
import { addLaterWords } from "@/src/i18n/laterWords";
import type { ScreenLoaders } from "./routes";

addLaterWords();

export type SheetName = keyof typeof todaySheets;
export type SheetProps = {
  [Name in SheetName]: ComponentProps<(typeof todaySheets)[Name]> & Attributes;
};

export const sheets: { [Name in SheetName]: ComponentType<SheetProps[Name]> } = todaySheets;

export const screens: ScreenLoaders = {
  Today: () => require("@/app/(tabs)/TodayScreen").TodayScreen,
  Goals: () => require("@/app/(tabs)/GoalsScreen").GoalsScreen,
  Schedule: () => require("@/app/(tabs)/ScheduleScreen").ScheduleScreen,
  Welcome: () => require("@/app/(auth)/WelcomeScreen").WelcomeScreen,
  ProviderSignIn: () => require("@/app/(auth)/ProviderSignInScreen").ProviderSignInScreen,
  Consent: () => require("@/app/(auth)/ConsentScreen").ConsentScreen,
  FamilySetup: () => require("@/app/(auth)/FamilySetupScreen").FamilySetupScreen,
  FamilyImport: () => require("@/app/(auth)/FamilyImportScreen").FamilyImportScreen,
  CodeEntry: () => require("@/app/(auth)/CodeEntryScreen").CodeEntryScreen,
  GoalDetail: () => require("@/app/goal/GoalDetailScreen").GoalDetailScreen,
  GoalEditor: () => require("@/app/goal/GoalEditorScreen").GoalEditorScreen,
  StepEditor: () => require("@/app/goal/StepEditorScreen").StepEditorScreen,
  TemplatePicker: () => require("@/app/goal/TemplatePickerScreen").TemplatePickerScreen,
  TemplatePreview: () => require("@/app/goal/TemplatePreviewScreen").TemplatePreviewScreen,
  Album: () => require("@/app/album/AlbumScreen").AlbumScreen,
  Keepsakes: () => require("@/app/album/KeepsakesScreen").KeepsakesScreen,
  Cheers: () => require("@/app/review/CheersScreen").CheersScreen,
  Insights: () => require("@/app/review/InsightsScreen").InsightsScreen,
  WeekReview: () => require("@/app/review/WeekReviewScreen").WeekReviewScreen,
  Family: () => require("@/app/family/FamilyScreen").FamilyScreen,
  MemberEditor: () => require("@/app/family/MemberEditorScreen").MemberEditorScreen,
  Settings: () => require("@/app/family/SettingsScreen").SettingsScreen,
  ReviewData: () => require("@/app/family/ReviewDataScreen").ReviewDataScreen,
  UnsentChanges: () => require("@/app/family/UnsentChangesScreen").UnsentChangesScreen,
  BoardSetup: () => require("@/app/child/BoardSetupScreen").BoardSetupScreen,
  ChildHome: () => require("@/app/child/ChildHomeScreen").ChildHomeScreen,
  ChildTrails: () => require("@/app/child/ChildTrailsScreen").ChildTrailsScreen,
  ChildUnlock: () => require("@/app/child/ChildUnlockScreen").ChildUnlockScreen,
};
