import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { LucideIcon } from 'lucide-react-native';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import House from 'lucide-react-native/icons/house';
import LibraryBig from 'lucide-react-native/icons/library-big';
import Search from 'lucide-react-native/icons/search';
import { DeadlinesScreen } from '@/components/Deadlines/DeadlinesScreen';
import { HomeScreen } from '@/components/Home/HomeScreen';
import { LibraryScreen } from '@/components/Library/LibraryScreen';
import { SearchScreen } from '@/components/Search/SearchScreen';
import { TabBar } from '@/components/ui/TabBar';
import { useArchive } from '@/context/ArchiveContext';
import { createCaptureStore } from '@/store/captureStore';
import { getSharedStore } from '@/store/sharedStores';
import type { TabParamList } from './routes';

const Tab = createBottomTabNavigator<TabParamList>();

function createTabOptions(Icon: LucideIcon) {
  return {
    tabBarIcon: ({ color, size }: { color: string; size: number }) => <Icon color={color} size={size} />,
  };
}

export function TabNavigator() {
  const { chooseSource } = getSharedStore(useArchive(), createCaptureStore).getState();
  return (
    <Tab.Navigator
      screenOptions={{ headerShown: false }}
      tabBar={(props) => <TabBar {...props} onCapture={chooseSource} />}
    >
      <Tab.Screen name="Home" component={HomeScreen} options={createTabOptions(House)} />
      <Tab.Screen name="Library" component={LibraryScreen} options={createTabOptions(LibraryBig)} />
      <Tab.Screen name="Deadlines" component={DeadlinesScreen} options={createTabOptions(CalendarDays)} />
      <Tab.Screen name="Search" component={SearchScreen} options={createTabOptions(Search)} />
    </Tab.Navigator>
  );
}
