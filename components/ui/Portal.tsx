import { NavigationContext } from '@react-navigation/native';
import { Activity, use, useId, useLayoutEffect, useState, useSyncExternalStore, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { createStore, useStore, type StoreApi } from 'zustand';
import { createRequiredContext } from '@/context/createRequiredContext';

type PortalStore = StoreApi<{ nodes: Map<string, { node: ReactNode; isVisible: boolean }> }>;

const [PortalContext, usePortalStore] = createRequiredContext<PortalStore>('PortalContext');

/** Draws portals above `children`, and hides all but the top layer from screen readers. */
export function PortalHost({ children }: { children: ReactNode }) {
  const [store] = useState<PortalStore>(() => createStore(() => ({ nodes: new Map() })));
  const entries = [...useStore(store).nodes];
  const topId = entries.filter(([, { isVisible }]) => isVisible).at(-1)?.[0];
  return (
    <PortalContext value={store}>
      <View style={styles.content} collapsable={false} aria-hidden={topId !== undefined}>
        {children}
      </View>
      {entries.map(([id, { node, isVisible }]) => (
        <Activity key={id} mode={isVisible ? 'visible' : 'hidden'}>
          <View style={StyleSheet.absoluteFill} collapsable={false} aria-hidden={id !== topId}>
            {node}
          </View>
        </Activity>
      ))}
    </PortalContext>
  );
}

/** Unlike `useIsFocused`, it also works outside a screen, where it returns true. */
function useIsScreenFocused(): boolean {
  const navigation = use(NavigationContext);
  return useSyncExternalStore(
    (onChange) => {
      const unsubscribers = [
        navigation?.addListener('focus', onChange),
        navigation?.addListener('blur', onChange),
      ];
      return () => unsubscribers.forEach((unsubscribe) => unsubscribe?.());
    },
    () => navigation?.isFocused() ?? true,
  );
}

/**
 * Renders `children` in the nearest `PortalHost`. They see the host's contexts, not the screen's. They are hidden
 * while another screen covers theirs, as after a tap on a notification.
 */
export function Portal({ children }: { children: ReactNode }) {
  const store = usePortalStore();
  const id = useId();
  const isVisible = useIsScreenFocused();
  useLayoutEffect(() => {
    store.setState(({ nodes }) => ({ nodes: new Map(nodes).set(id, { node: children, isVisible }) }));
  }, [store, id, children, isVisible]);
  useLayoutEffect(
    () => () =>
      store.setState(({ nodes }) => ({ nodes: new Map([...nodes].filter(([nodeId]) => nodeId !== id)) })),
    [store, id],
  );
  return null;
}

const styles = StyleSheet.create({ content: { flex: 1 } });
