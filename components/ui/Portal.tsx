import { useId, useLayoutEffect, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { createStore, useStore, type StoreApi } from 'zustand';
import { createRequiredContext } from '@/context/createRequiredContext';

type PortalStore = StoreApi<{ nodes: Map<string, ReactNode> }>;

const [PortalContext, usePortalStore] = createRequiredContext<PortalStore>('PortalContext');

/** Draws portals above `children`, and hides all but the top layer from screen readers. */
export function PortalHost({ children }: { children: ReactNode }) {
  const [store] = useState<PortalStore>(() => createStore(() => ({ nodes: new Map() })));
  const entries = [...useStore(store).nodes];
  return (
    <PortalContext value={store}>
      <View style={styles.content} collapsable={false} aria-hidden={entries.length > 0}>
        {children}
      </View>
      {entries.map(([id, node], index) => (
        <View
          key={id}
          style={StyleSheet.absoluteFill}
          collapsable={false}
          aria-hidden={index < entries.length - 1}
        >
          {node}
        </View>
      ))}
    </PortalContext>
  );
}

/** Renders `children` in the nearest `PortalHost`. They see the host's contexts, not the screen's. */
export function Portal({ children }: { children: ReactNode }) {
  const store = usePortalStore();
  const id = useId();
  useLayoutEffect(() => {
    store.setState(({ nodes }) => ({ nodes: new Map(nodes).set(id, children) }));
  }, [store, id, children]);
  useLayoutEffect(
    () => () =>
      store.setState(({ nodes }) => ({ nodes: new Map([...nodes].filter(([nodeId]) => nodeId !== id)) })),
    [store, id],
  );
  return null;
}

const styles = StyleSheet.create({ content: { flex: 1 } });
