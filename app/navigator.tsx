import { DefaultTheme, NavigationContainer, useNavigationContainerRef } from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import type { ReactNode } from "react";
import { useReducedMotion } from "react-native-reanimated";
import { useColors } from "@/contexts/theme-context";
import { useIncomingLinks } from "@/hooks/use-incoming-links";
import { useAppDispatch, useAppSelector } from "@/hooks/use-store";
import { takeInterruptedForm } from "@/store/capture-thunks";
import { PortalChoiceScreen } from "./auth/portal-choice-screen";
import { PublicEntryScreen } from "./auth/public-entry-screen";
import { RenewSessionScreen } from "./auth/renew-session-screen";
import { SignInScreen } from "./auth/sign-in-screen";
import { WelcomeScreen } from "./auth/welcome-screen";
import { FormScreen } from "./responses/form-screen";
import { ResponseDetailScreen } from "./responses/response-detail-screen";
import { ResponseListScreen } from "./responses/response-list-screen";
import { SubmissionResultScreen } from "./responses/submission-result-screen";
import type { RouteParams } from "./routes";
import { SettingsScreen } from "./settings/settings-screen";
import { MySurveysScreen } from "./surveys/my-surveys-screen";
import { QuickCaptureScreen } from "./surveys/quick-capture-screen";
import { ResponseMapScreen } from "./surveys/response-map-screen";
import { SurveyHomeScreen } from "./surveys/survey-home-screen";

const Stack = createNativeStackNavigator<RouteParams>();

const SCREEN_OPTIONS = {
  headerShown: false,
  // By default iOS 26 goes back on a swipe anywhere, which competes with sliders, tables and the map.
  fullScreenGestureEnabled: false,
};

export function Navigator(): ReactNode {
  const { isDark, primary, background, text, border } = useColors();
  const animation = useReducedMotion() ? "fade" : "default";
  const dispatch = useAppDispatch();
  const navigation = useNavigationContainerRef<RouteParams>();
  const accountId = useAppSelector((state) => state.auth.account?.id);
  useIncomingLinks((link) => navigation.navigate("PublicEntry", { link }, { pop: true }));
  const theme = {
    ...DefaultTheme,
    dark: isDark,
    colors: { primary, background, text, border, card: background, notification: primary },
  };

  async function reopenInterruptedForm(): Promise<void> {
    const target = await dispatch(takeInterruptedForm());
    if (!target) return;
    if (target.accountId === accountId) navigation.navigate("SurveyHome", { surveyId: target.surveyId });
    else navigation.navigate("PublicEntry");
    navigation.navigate("Form", target);
  }

  function handleReady(): void {
    reopenInterruptedForm().catch((error: unknown) =>
      console.warn("reopening the interrupted form failed", error),
    );
  }

  return (
    <NavigationContainer
      ref={navigation}
      onReady={handleReady}
      theme={theme}
      documentTitle={{ enabled: false }}
    >
      <Stack.Navigator screenOptions={{ ...SCREEN_OPTIONS, animation }}>
        {accountId === undefined ? (
          <Stack.Group>
            <Stack.Screen name="Welcome" component={WelcomeScreen} />
            <Stack.Screen name="PortalChoice" component={PortalChoiceScreen} />
            <Stack.Screen name="SignIn" component={SignInScreen} />
          </Stack.Group>
        ) : (
          <Stack.Group>
            <Stack.Screen name="MySurveys" component={MySurveysScreen} />
            <Stack.Screen name="RenewSession" component={RenewSessionScreen} />
            <Stack.Screen name="SurveyHome" component={SurveyHomeScreen} />
            <Stack.Screen name="QuickCapture" component={QuickCaptureScreen} />
            <Stack.Screen name="ResponseMap" component={ResponseMapScreen} />
            <Stack.Screen name="Settings" component={SettingsScreen} />
            <Stack.Screen name="ResponseList" component={ResponseListScreen} />
            <Stack.Screen name="ResponseDetail" component={ResponseDetailScreen} />
          </Stack.Group>
        )}
        {/* The key closes these screens when the account changes. */}
        <Stack.Group navigationKey={accountId ?? "signedOut"}>
          <Stack.Screen name="PublicEntry" component={PublicEntryScreen} />
          <Stack.Screen name="Form" component={FormScreen} />
          <Stack.Screen name="SubmissionResult" component={SubmissionResultScreen} />
        </Stack.Group>
      </Stack.Navigator>
    </NavigationContainer>
  );
}
