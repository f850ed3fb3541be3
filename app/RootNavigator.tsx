import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { BackupScreen } from '@/components/Backup/BackupScreen';
import { RestoreScreen } from '@/components/Backup/RestoreScreen';
import { BinderScreen } from '@/components/Binder/BinderScreen';
import { BinderEditorScreen } from '@/components/BinderEditor/BinderEditorScreen';
import { CameraScreen } from '@/components/Capture/CameraScreen';
import { DeadlineEditorScreen } from '@/components/Deadlines/DeadlineEditorScreen';
import { DocumentEditorScreen } from '@/components/Document/DocumentEditorScreen';
import { DocumentScreen } from '@/components/Document/DocumentScreen';
import { DocumentTextScreen } from '@/components/Document/DocumentTextScreen';
import { PageViewerScreen } from '@/components/Document/PageViewerScreen';
import { ExportScreen } from '@/components/Export/ExportScreen';
import { PurchaseScreen } from '@/components/Purchase/PurchaseScreen';
import { DraftPagesScreen } from '@/components/Review/DraftPagesScreen';
import { ReviewQueueScreen } from '@/components/Review/ReviewQueueScreen';
import { ReviewScreen } from '@/components/Review/ReviewScreen';
import { SenderRulesScreen } from '@/components/Settings/SenderRulesScreen';
import { SettingsScreen } from '@/components/Settings/SettingsScreen';
import { SignScreen } from '@/components/Signatures/SignScreen';
import { SignaturePadScreen } from '@/components/Signatures/SignaturePadScreen';
import { SignaturesScreen } from '@/components/Signatures/SignaturesScreen';
import { SyncScreen } from '@/components/Sync/SyncScreen';
import type { RootStackParamList } from './routes';
import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator<RootStackParamList>();

/** No screen uses a modal presentation, which would appear above the lock screen and the privacy overlay. */
export function RootNavigator() {
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name="Tabs" component={TabNavigator} />
      <Stack.Screen name="Camera" options={{ gestureEnabled: false }}>
        {({ route }) => <CameraScreen {...route.params} />}
      </Stack.Screen>
      <Stack.Screen name="Review">{({ route }) => <ReviewScreen {...route.params} />}</Stack.Screen>
      <Stack.Screen name="DraftPages">{({ route }) => <DraftPagesScreen {...route.params} />}</Stack.Screen>
      <Stack.Screen name="ReviewQueue" component={ReviewQueueScreen} />
      <Stack.Screen name="Binder">{({ route }) => <BinderScreen {...route.params} />}</Stack.Screen>
      <Stack.Screen name="BinderEditor">
        {({ route }) => <BinderEditorScreen {...route.params} />}
      </Stack.Screen>
      <Stack.Screen name="Document">{({ route }) => <DocumentScreen {...route.params} />}</Stack.Screen>
      <Stack.Screen name="DocumentEditor">
        {({ route }) => <DocumentEditorScreen {...route.params} />}
      </Stack.Screen>
      <Stack.Screen name="DocumentText">
        {({ route }) => <DocumentTextScreen {...route.params} />}
      </Stack.Screen>
      <Stack.Screen name="PageViewer" options={{ gestureEnabled: false }}>
        {({ route }) => <PageViewerScreen {...route.params} />}
      </Stack.Screen>
      <Stack.Screen name="DeadlineEditor">
        {({ route }) => <DeadlineEditorScreen {...route.params} />}
      </Stack.Screen>
      <Stack.Screen name="Export">{({ route }) => <ExportScreen {...route.params} />}</Stack.Screen>
      <Stack.Screen name="Sign" options={{ gestureEnabled: false }}>
        {({ route }) => <SignScreen {...route.params} />}
      </Stack.Screen>
      <Stack.Screen name="Signatures" component={SignaturesScreen} />
      <Stack.Screen name="SignaturePad" component={SignaturePadScreen} options={{ gestureEnabled: false }} />
      <Stack.Screen name="Settings" component={SettingsScreen} />
      <Stack.Screen name="SenderRules" component={SenderRulesScreen} />
      <Stack.Screen name="Purchase" component={PurchaseScreen} />
      <Stack.Screen name="Sync" component={SyncScreen} />
      <Stack.Screen name="Backup" component={BackupScreen} />
      <Stack.Screen name="Restore" component={RestoreScreen} />
    </Stack.Navigator>
  );
}
