import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { BinderEditorScreen } from '@/components/BinderEditor/BinderEditorScreen';
import { DocumentScreen } from '@/components/Document/DocumentScreen';
import { ReviewScreen } from '@/components/Review/ReviewScreen';
import { SettingsScreen } from '@/components/Settings/SettingsScreen';
import type { RootStackParamList } from './routes';
import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator<RootStackParamList>();

/** No screen uses a modal presentation, which would appear above the lock screen and the privacy overlay. */
export function RootNavigator() {
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name="Tabs" component={TabNavigator} />
      <Stack.Screen name="Review">{({ route }) => <ReviewScreen {...route.params} />}</Stack.Screen>
      <Stack.Screen name="Document">{({ route }) => <DocumentScreen {...route.params} />}</Stack.Screen>
      <Stack.Screen name="BinderEditor" component={BinderEditorScreen} />
      <Stack.Screen name="Settings" component={SettingsScreen} />
    </Stack.Navigator>
  );
}
