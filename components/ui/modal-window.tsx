import type { ReactNode } from "react";
import { Modal, StyleSheet } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { ToastHost } from "@/components/shared/toast-host";

interface ModalWindowProps {
  backgroundColor: string;
  onClose: () => void;
  children: ReactNode;
}

/** An edge-to-edge native modal. It is a separate window, which needs its own gesture root and toast host. */
export function ModalWindow({ backgroundColor, onClose, children }: ModalWindowProps): ReactNode {
  return (
    <Modal
      transparent
      animationType="fade"
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={["portrait", "landscape"]}
      onRequestClose={onClose}
    >
      <GestureHandlerRootView style={[styles.root, { backgroundColor }]}>
        {children}
        <ToastHost />
      </GestureHandlerRootView>
    </Modal>
  );
}

const styles = StyleSheet.create({ root: { flex: 1 } });
