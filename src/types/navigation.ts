import type { NavigatorScreenParams } from '@react-navigation/native';
import type { StackNavigationProp, StackScreenProps } from '@react-navigation/stack';

import type { ChecklistTemplateId } from './practice';
import type { QuizOptions } from './userData';

export type TabParamList = {
  Home: undefined;
  Search: undefined;
  Fines: undefined;
  Favorites: undefined;
  Settings: undefined;
};

/** `anchorId` is the part, note, term or section to open at. */
export interface ContentRouteParams {
  id: string;
  anchorId?: string;
}

export type ContentRouteName =
  'Article' | 'RuleSection' | 'Clause' | 'Glossary' | 'Sign' | 'Act' | 'Topic' | 'Guide';

export type StackParamList = Record<ContentRouteName, ContentRouteParams> & {
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  Codes: undefined;
  Rules: undefined;
  Signs: undefined;
  Topics: undefined;
  Library: undefined;
  Sources: undefined;
  Calculator: { partId: string; isCameraRecorded: boolean } | undefined;
  Checklists: undefined;
  ChecklistRun: { templateId: ChecklistTemplateId; runId?: string };
  ChecklistSummary: { runId: string };
  QuizSetup: undefined;
  QuizRun: QuizOptions;
  QuizResult: { attemptId: string };
  QuizHistory: undefined;
};

export type AppNavigation = StackNavigationProp<StackParamList>;
export type ScreenProps<Name extends keyof StackParamList> = StackScreenProps<StackParamList, Name>;
