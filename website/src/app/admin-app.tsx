import "@mantine/notifications/styles.css";
import { Notifications } from "@mantine/notifications";
import { QueryClientProvider } from "@tanstack/react-query";
import type { ReactNode } from "react";
import { RouterProvider } from "react-router/dom";
import { queryClient } from "~/api/query-client";
import classes from "./admin-app.module.css";
import { router } from "./router";

export function AdminApp(): ReactNode {
  return (
    <QueryClientProvider client={queryClient}>
      <Notifications position="bottom-center" className={classes.toasts} />
      <RouterProvider router={router} />
    </QueryClientProvider>
  );
}
