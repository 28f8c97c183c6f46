import { NavigationContainer } from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import { useMemo } from 'react';

import { useBackgroundIndexBuild } from '../src/hooks/useSearchIndex';
import { CalculatorScreen } from '../src/screens/calculator/CalculatorScreen';
import { ChecklistRunScreen } from '../src/screens/checklists/ChecklistRunScreen';
import { ChecklistSummaryScreen } from '../src/screens/checklists/ChecklistSummaryScreen';
import { ChecklistsScreen } from '../src/screens/checklists/ChecklistsScreen';
import { ArticleScreen } from '../src/screens/codes/ArticleScreen';
import { CodeListScreen } from '../src/screens/codes/CodeListScreen';
import { GuideScreen } from '../src/screens/guides/GuideScreen';
import { ActReaderScreen } from '../src/screens/library/ActReaderScreen';
import { LibraryScreen } from '../src/screens/library/LibraryScreen';
import { QuizHistoryScreen } from '../src/screens/quizzes/QuizHistoryScreen';
import { QuizResultScreen } from '../src/screens/quizzes/QuizResultScreen';
import { QuizRunScreen } from '../src/screens/quizzes/QuizRunScreen';
import { QuizSetupScreen } from '../src/screens/quizzes/QuizSetupScreen';
import { ClauseScreen } from '../src/screens/rules/ClauseScreen';
import { GlossaryScreen } from '../src/screens/rules/GlossaryScreen';
import { RuleSectionScreen } from '../src/screens/rules/RuleSectionScreen';
import { RulesScreen } from '../src/screens/rules/RulesScreen';
import { SourcesScreen } from '../src/screens/settings/SourcesScreen';
import { SignGridScreen } from '../src/screens/signs/SignGridScreen';
import { SignScreen } from '../src/screens/signs/SignScreen';
import { TopicListScreen } from '../src/screens/topics/TopicListScreen';
import { TopicScreen } from '../src/screens/topics/TopicScreen';
import { createNavigationTheme, useAppTheme } from '../src/styles/theme';
import type { StackParamList } from '../src/types/navigation';
import { TabNavigator } from './TabNavigator';

const Stack = createStackNavigator<StackParamList>();

const SCREEN_OPTIONS = { headerShown: false, cardStyle: { flex: 1 } };

export function RootNavigator() {
  const theme = useAppTheme();
  const navigationTheme = useMemo(() => createNavigationTheme(theme), [theme]);
  useBackgroundIndexBuild();

  return (
    <NavigationContainer theme={navigationTheme} documentTitle={{ enabled: false }}>
      <Stack.Navigator screenOptions={SCREEN_OPTIONS}>
        <Stack.Screen name="Tabs" component={TabNavigator} />
        <Stack.Screen name="Codes" component={CodeListScreen} />
        <Stack.Screen name="Article" component={ArticleScreen} />
        <Stack.Screen name="Rules" component={RulesScreen} />
        <Stack.Screen name="RuleSection" component={RuleSectionScreen} />
        <Stack.Screen name="Clause" component={ClauseScreen} />
        <Stack.Screen name="Glossary" component={GlossaryScreen} />
        <Stack.Screen name="Signs" component={SignGridScreen} />
        <Stack.Screen name="Sign" component={SignScreen} />
        <Stack.Screen name="Topics" component={TopicListScreen} />
        <Stack.Screen name="Topic" component={TopicScreen} />
        <Stack.Screen name="Guide" component={GuideScreen} />
        <Stack.Screen name="Calculator" component={CalculatorScreen} />
        <Stack.Screen name="Library" component={LibraryScreen} />
        <Stack.Screen name="Act" component={ActReaderScreen} />
        <Stack.Screen name="Checklists" component={ChecklistsScreen} />
        <Stack.Screen name="ChecklistRun" component={ChecklistRunScreen} />
        <Stack.Screen name="ChecklistSummary" component={ChecklistSummaryScreen} />
        <Stack.Screen name="QuizSetup" component={QuizSetupScreen} />
        <Stack.Screen name="QuizRun" component={QuizRunScreen} />
        <Stack.Screen name="QuizResult" component={QuizResultScreen} />
        <Stack.Screen name="QuizHistory" component={QuizHistoryScreen} />
        <Stack.Screen name="Sources" component={SourcesScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
