import { createBottomTabNavigator, type BottomTabBarProps } from '@react-navigation/bottom-tabs';

import { TabBar } from '../src/components/common/TabBar';
import { FavoritesScreen } from '../src/screens/favorites/FavoritesScreen';
import { FineTableScreen } from '../src/screens/fines/FineTableScreen';
import { HomeScreen } from '../src/screens/home/HomeScreen';
import { SearchScreen } from '../src/screens/search/SearchScreen';
import { SettingsScreen } from '../src/screens/settings/SettingsScreen';
import type { TabParamList } from '../src/types/navigation';

const Tab = createBottomTabNavigator<TabParamList>();

const TABS = [
  { name: 'Home', label: 'Главная', icon: 'home-outline', component: HomeScreen },
  { name: 'Search', label: 'Поиск', icon: 'magnify', component: SearchScreen },
  { name: 'Fines', label: 'Штрафы', icon: 'table', component: FineTableScreen },
  { name: 'Favorites', label: 'Избранное', icon: 'star-outline', component: FavoritesScreen },
  { name: 'Settings', label: 'Настройки', icon: 'cog-outline', component: SettingsScreen },
] as const;

function renderTabBar({ state, navigation }: BottomTabBarProps) {
  return <TabBar tabs={TABS} selectedIndex={state.index} onSelect={(name) => navigation.navigate(name)} />;
}

export function TabNavigator() {
  return (
    <Tab.Navigator tabBar={renderTabBar} screenOptions={{ headerShown: false }}>
      {TABS.map(({ name, component }) => (
        <Tab.Screen key={name} name={name} component={component} />
      ))}
    </Tab.Navigator>
  );
}
