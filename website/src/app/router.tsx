import { createBrowserRouter, Navigate, Outlet, type RouteObject } from "react-router";
import { NotFoundState } from "~/components/query-state";
import { LoadingState } from "~/components/state-message";
import { SessionGate } from "~/features/auth/session-gate";
import { SetPasswordPage } from "~/features/auth/set-password-page";
import { SignInPage } from "~/features/auth/sign-in-page";
import { SignOutPage } from "~/features/auth/sign-out-page";
import { SsoReturnPage } from "~/features/auth/sso-return-page";
import { SurveyIndex, SurveyLayout } from "~/features/survey/survey-layout";
import { SurveyListPage } from "~/features/surveys/survey-list-page";
import { AdminLayout, AdminOnly } from "./admin-layout";
import { DialogProvider } from "./dialog-provider";
import { RouteErrorPage } from "./route-error-page";

const SURVEY_ROUTES: RouteObject[] = [
  { index: true, Component: SurveyIndex },
  {
    path: "design",
    lazy: async () => ({ Component: (await import("~/features/designer/designer-page")).DesignerPage }),
  },
  {
    path: "overview",
    lazy: async () => ({ Component: (await import("~/features/overview/overview-page")).OverviewPage }),
  },
  {
    path: "responses",
    lazy: async () => ({ Component: (await import("~/features/responses/responses-page")).ResponsesPage }),
  },
  {
    path: "responses/:responseId/edit",
    lazy: async () => ({
      Component: (await import("~/features/response-detail/edit/edit-page")).EditResponsePage,
    }),
  },
  {
    path: "reports",
    lazy: async () => ({ Component: (await import("~/features/reports/reports-page")).ReportsPage }),
  },
  {
    path: "integrations",
    lazy: async () => ({
      Component: (await import("~/features/integrations/integrations-page")).IntegrationsPage,
    }),
  },
  {
    path: "share",
    lazy: async () => ({ Component: (await import("~/features/sharing/share-page")).SharePage }),
  },
  {
    path: "settings",
    lazy: async () => ({
      Component: (await import("~/features/survey/survey-settings-page")).SurveySettingsPage,
    }),
  },
];

const ADMIN_ROUTES: RouteObject[] = [
  { index: true, element: <Navigate to="surveys" replace /> },
  { path: "surveys", Component: SurveyListPage },
  { path: "surveys/:surveyId", Component: SurveyLayout, children: SURVEY_ROUTES },
  {
    path: "web-maps",
    lazy: async () => ({ Component: (await import("~/features/web-maps/web-map-list-page")).WebMapListPage }),
  },
  {
    path: "web-maps/:webMapId",
    lazy: async () => ({ Component: (await import("~/features/web-maps/web-map-page")).WebMapPage }),
  },
  {
    path: "members",
    lazy: async () => ({ Component: (await import("~/features/members/members-page")).MembersPage }),
  },
  {
    path: "organization",
    lazy: async () => ({
      Component: (await import("~/features/organization/organization-page")).OrganizationPage,
    }),
  },
];

const SIGNED_IN_ROUTES: RouteObject[] = [
  { Component: AdminOnly, children: ADMIN_ROUTES },
  {
    path: "account",
    lazy: async () => ({ Component: (await import("~/features/auth/account-page")).AccountPage }),
  },
  { path: "sign-out", Component: SignOutPage },
  { path: "*", Component: NotFoundState },
];

/** Pages without the sidebar. */
const PRINT_ROUTES: RouteObject[] = [
  {
    path: "surveys/:surveyId/responses/:responseId/print",
    lazy: async () => ({
      Component: (await import("~/features/response-detail/print/print-page")).PrintResponsePage,
    }),
  },
];

export const router = createBrowserRouter(
  [
    {
      element: (
        <DialogProvider>
          <Outlet />
        </DialogProvider>
      ),
      ErrorBoundary: RouteErrorPage,
      HydrateFallback: LoadingState,
      children: [
        { path: "sign-in", Component: SignInPage },
        { path: "sso", Component: SsoReturnPage },
        { path: "set-password", Component: SetPasswordPage },
        {
          element: (
            <SessionGate>
              <AdminLayout />
            </SessionGate>
          ),
          children: [{ ErrorBoundary: RouteErrorPage, children: SIGNED_IN_ROUTES }],
        },
        {
          element: (
            <SessionGate>
              <AdminOnly />
            </SessionGate>
          ),
          children: PRINT_ROUTES,
        },
      ],
    },
  ],
  { basename: "/admin" },
);
