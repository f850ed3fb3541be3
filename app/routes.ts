import type { NavigatorScreenParams } from '@react-navigation/native';
import type { BinderChoice } from '@/core/capture/draft';

export type TabParamList = {
  Home: undefined;
  Library: undefined;
  Deadlines: undefined;
  Search: undefined;
};

export type RootStackParamList = {
  Tabs: NavigatorScreenParams<TabParamList>;
  Camera: { draftId?: string; binder?: BinderChoice };
  Review: { draftId: string };
  DraftPages: { draftId: string };
  ReviewQueue: undefined;
  /** Without `binderId`, it lists all documents. */
  Binder: { binderId?: string };
  BinderEditor: { binderId?: string; parentId?: string };
  Document: { documentId: string };
  DocumentEditor: { documentId: string };
  DocumentText: { documentId: string };
  PageViewer: { documentId: string; pageIndex: number };
  DeadlineEditor: { documentId: string; deadlineId?: string };
  Export: { binderId?: string; documentIds?: string[] };
  Sign: { documentId: string };
  Signatures: undefined;
  SignaturePad: undefined;
  Settings: undefined;
  SenderRules: undefined;
  Purchase: undefined;
  Sync: undefined;
  Backup: undefined;
  Restore: undefined;
};

// Types `useNavigation` in components/, which does not import from app/.
declare global {
  namespace ReactNavigation {
    interface RootParamList extends RootStackParamList {}
  }
}
