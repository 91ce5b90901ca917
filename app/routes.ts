import type { NativeStackScreenProps } from "@react-navigation/native-stack";
import type { ResponseSummary } from "@/lib/db/repositories/response-repository";
import type { Portal } from "@/lib/services/preferences";
import type { ListedStatus } from "@/lib/services/response-counts";
import type { FormTarget } from "@/store/form-slice";

export type RouteParams = {
  Welcome: undefined;
  PortalChoice: { nextScreen: "SignIn" | "PublicEntry" };
  SignIn: { portal: Portal; email?: string };
  /** A `link` is opened at once. */
  PublicEntry: { link: string } | undefined;
  MySurveys: undefined;
  RenewSession: undefined;
  Settings: undefined;
  SurveyHome: { surveyId: string };
  QuickCapture: { surveyId: string };
  ResponseMap: { surveyId: string };
  Form: FormTarget;
  SubmissionResult: { accountId: string; surveyId: string; responseId: string };
  /** Without `surveyId` it lists the responses of every survey. */
  ResponseList: { status: ListedStatus; surveyId?: string };
  ResponseDetail: { responseId: string };
};

export type ScreenProps<RouteName extends keyof RouteParams> = NativeStackScreenProps<RouteParams, RouteName>;

/** A draft opens in the form, and any other response in its detail screen. */
export function navigateToResponse(
  navigation: Pick<ScreenProps<keyof RouteParams>["navigation"], "navigate">,
  { accountId, surveyId, id, status }: Pick<ResponseSummary, "accountId" | "surveyId" | "id" | "status">,
): void {
  if (status === "draft") navigation.navigate("Form", { accountId, surveyId, responseId: id });
  else navigation.navigate("ResponseDetail", { responseId: id });
}
