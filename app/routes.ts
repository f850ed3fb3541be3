import type { NavigatorScreenParams } from '@react-navigation/native';

export type TabParamList = {
  Home: undefined;
  Library: undefined;
};

export type RootStackParamList = {
  Tabs: NavigatorScreenParams<TabParamList>;
  Review: { draftId: string };
  Document: { documentId: string };
  BinderEditor: { binderId?: string; parentId?: string };
  Settings: undefined;
};

// Types `useNavigation` in components/, which does not import from app/.
declare global {
  namespace ReactNavigation {
    interface RootParamList extends RootStackParamList {}
  }
}
