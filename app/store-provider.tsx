import { Pacifico_400Regular } from "@expo-google-fonts/pacifico";
import Ionicons from "@expo/vector-icons/Ionicons";
import { loadAsync as loadFonts } from "expo-font";
import * as SplashScreen from "expo-splash-screen";
import { useEffect, useState, type ReactNode } from "react";
import { ErrorBoundary } from "react-error-boundary";
import { Provider } from "react-redux";
import { WORDMARK_FONT_FAMILY } from "@/constants/design-tokens";
import { useDeviceServices } from "@/contexts/services-context";
import { useAppSelector } from "@/hooks/use-store";
import type { DeviceServices } from "@/lib/device/device-services";
import { getAppServices, type AppServices } from "@/lib/services/app-services";
import { DEFAULT_PREFERENCES } from "@/lib/services/preferences";
import { connectServices } from "@/store/connect-services";
import { createAppStore, type AppStore } from "@/store/store";
import { AppearanceProvider } from "./appearance-provider";
import { ErrorScreen } from "./error-screen";

type StartupState =
  { status: "starting" | "failed" } | { status: "ready"; services: AppServices; store: AppStore };

async function startApp(device: DeviceServices): Promise<StartupState> {
  const fontsLoaded = loadFonts({ [WORDMARK_FONT_FAMILY]: Pacifico_400Regular, ...Ionicons.font }).catch(
    (error: unknown) => console.warn("font loading failed; using the system font", error),
  );
  try {
    const services = await getAppServices(device);
    const store = await createAppStore(services);
    await fontsLoaded;
    return { status: "ready", services, store };
  } catch (error) {
    console.warn("startup failed", error);
    return { status: "failed" };
  }
}

function StoredAppearanceProvider({ children }: { children: ReactNode }): ReactNode {
  const preferences = useAppSelector((state) => state.preferences);
  return <AppearanceProvider preferences={preferences}>{children}</AppearanceProvider>;
}

/** Starts the app from local data behind the splash screen, and catches any error in rendering it. */
export function StoreProvider({ children }: { children: ReactNode }): ReactNode {
  const device = useDeviceServices();
  const [startup, setStartup] = useState<StartupState>({ status: "starting" });

  useEffect(() => {
    if (startup.status === "starting") void startApp(device).then(setStartup);
    else SplashScreen.hide();
    return startup.status === "ready" ? connectServices(startup.services, startup.store) : undefined;
  }, [device, startup]);

  if (startup.status === "failed") {
    return (
      <AppearanceProvider preferences={DEFAULT_PREFERENCES}>
        <ErrorScreen onRetry={() => setStartup({ status: "starting" })} />
      </AppearanceProvider>
    );
  }
  if (startup.status !== "ready") return null;
  return (
    <Provider store={startup.store}>
      <StoredAppearanceProvider>
        <ErrorBoundary
          fallbackRender={({ resetErrorBoundary }) => <ErrorScreen onRetry={resetErrorBoundary} />}
        >
          {children}
        </ErrorBoundary>
      </StoredAppearanceProvider>
    </Provider>
  );
}
