// Sheets and toasts are drawn above the navigator, not in native modals: iOS cannot present a picker or
// the share sheet while a modal is being dismissed, and a modal would cover the toast.
import { PortalProvider } from '@gorhom/portal';
import { createContext, useContext, useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Toast, type ToastContent } from './Toast';

interface OverlayActions {
  showToast: (content: ToastContent) => void;
  addSheetCount: (difference: number) => void;
}

const OverlayContext = createContext<OverlayActions | null>(null);

export function OverlayProvider({ children }: { children: ReactNode }): ReactElement {
  const [sheetCount, setSheetCount] = useState(0);
  const [toast, setToast] = useState<{ key: number; content: ToastContent | null }>({
    key: 0,
    content: null,
  });
  const [actions] = useState<OverlayActions>(() => ({
    showToast: (content) => setToast(({ key }) => ({ key: key + 1, content })),
    addSheetCount(difference) {
      setSheetCount((count) => count + difference);
      // A toast would cover the new sheet's buttons.
      if (difference > 0) setToast(({ key }) => ({ key, content: null }));
    },
  }));
  return (
    <OverlayContext value={actions}>
      <PortalProvider>
        <View style={styles.fill} aria-hidden={sheetCount > 0} collapsable={false}>
          {children}
        </View>
      </PortalProvider>
      {toast.content && (
        <Toast
          key={toast.key}
          {...toast.content}
          onDismiss={() => setToast(({ key }) => ({ key, content: null }))}
        />
      )}
    </OverlayContext>
  );
}

function useOverlayActions(): OverlayActions {
  const actions = useContext(OverlayContext);
  if (!actions) throw new Error('Sheets and toasts require an OverlayProvider');
  return actions;
}

export function useShowToast(): OverlayActions['showToast'] {
  return useOverlayActions().showToast;
}

/** Hides the screens from screen readers while the calling sheet is mounted. */
export function useHiddenBackground(): void {
  const { addSheetCount } = useOverlayActions();
  useEffect(() => {
    addSheetCount(1);
    return () => addSheetCount(-1);
  }, [addSheetCount]);
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
