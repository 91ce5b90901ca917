import type { NativeStackScreenProps } from "@react-navigation/native-stack";
import type { Portal } from "@/lib/services/auth-service";
import type { ListedStatus } from "@/lib/services/response-counts";
import type { FormTarget } from "@/store/form-thunks";

export type RouteParams = {
  Welcome: undefined;
  PortalChoice: undefined;
  SignIn: { portal: Portal; email?: string };
  MySurveys: undefined;
  RenewSession: undefined;
  SurveyHome: { surveyId: string };
  Form: FormTarget;
  SubmissionResult: { surveyId: string; responseId: string };
  /** Without `surveyId` it lists the responses of every survey. */
  ResponseList: { status: ListedStatus; surveyId?: string };
};

export type ScreenProps<RouteName extends keyof RouteParams> = NativeStackScreenProps<RouteParams, RouteName>;
