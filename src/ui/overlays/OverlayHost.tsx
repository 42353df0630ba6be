import { createContext, useCallback, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Toast, VisibleToastContext, type ToastContent } from './Toast';

/** Shows `content` as the layer `id`, or removes the layer when `content` is null. */
export const OverlayContext = createContext<(id: string, content: ReactNode) => void>(() => undefined);

interface OverlayHostProps {
  toast: ToastContent | null;
  children: ReactNode;
}

/**
 * Renders sheets, dialogs and the toast above `children`, in the app's own window. A `Modal` opens another window,
 * which covers toasts and, on iOS, cannot be presented beside a second one.
 */
export function OverlayHost({ toast, children }: OverlayHostProps): ReactNode {
  const [layers, setLayers] = useState<ReadonlyMap<string, ReactNode>>(new Map());

  const setLayer = useCallback((id: string, content: ReactNode) => {
    setLayers((previousLayers) => {
      const nextLayers = new Map(previousLayers);
      if (content === null) nextLayers.delete(id);
      else nextLayers.set(id, content);
      return nextLayers;
    });
  }, []);

  return (
    <OverlayContext value={setLayer}>
      <View collapsable={false} style={styles.content} aria-hidden={layers.size > 0}>
        {children}
      </View>
      <VisibleToastContext value={toast}>
        {Array.from(layers, ([id, content], index) => (
          <View
            key={id}
            collapsable={false}
            style={StyleSheet.absoluteFill}
            aria-hidden={index < layers.size - 1}
          >
            {index === layers.size - 1 && <Toast position="top" />}
            {content}
          </View>
        ))}
        {layers.size === 0 && <Toast position="bottom" />}
      </VisibleToastContext>
    </OverlayContext>
  );
}

const styles = StyleSheet.create({ content: { flex: 1 } });
