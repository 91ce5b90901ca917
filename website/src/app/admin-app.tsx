import "@mantine/notifications/styles.css";
import "~/theme/icons.css";
import { Notifications } from "@mantine/notifications";
import { QueryClientProvider } from "@tanstack/react-query";
import type { ReactNode } from "react";
import { IconContext } from "react-icons";
import { RouterProvider } from "react-router/dom";
import { queryClient } from "~/api/query-client";
import { router } from "./router";

const ICON_OPTIONS = { className: "cf-icon" };

export function AdminApp(): ReactNode {
  return (
    <QueryClientProvider client={queryClient}>
      <IconContext value={ICON_OPTIONS}>
        <Notifications position="bottom-center" />
        <RouterProvider router={router} />
      </IconContext>
    </QueryClientProvider>
  );
}
