import type { ReactNode } from "react";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { KeyboardProvider } from "react-native-keyboard-controller";
import { SafeAreaProvider } from "react-native-safe-area-context";
import { ToastHost } from "@/components/shared/toast-host";
import { ServicesContext } from "@/contexts/services-context";
import type { DeviceServices } from "@/lib/device/device-services";
import { Navigator } from "./navigator";
import { StoreProvider } from "./store-provider";

interface AppProps {
  services: DeviceServices;
}

export function App({ services }: AppProps): ReactNode {
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <KeyboardProvider>
          <ServicesContext value={services}>
            <StoreProvider>
              <Navigator />
              <ToastHost />
            </StoreProvider>
          </ServicesContext>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
