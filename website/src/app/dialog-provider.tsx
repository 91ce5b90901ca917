import { MantineThemeProvider, type MantineThemeOverride } from "@mantine/core";
import { ModalsProvider } from "@mantine/modals";
import { useQuery } from "@tanstack/react-query";
import type { ReactNode } from "react";
import { sessionQuery } from "~/api/session";

const EXPIRED_SESSION_THEME: MantineThemeOverride = {
  components: { Modal: { defaultProps: { closeOnEscape: false } } },
};

/** Every open dialog listens for Escape, so it is disabled while the sign-in dialog covers the others. */
export function DialogProvider({ children }: { children: ReactNode }): ReactNode {
  const { data: session } = useQuery({ ...sessionQuery, enabled: false });
  return (
    <MantineThemeProvider theme={session?.status === "expired" ? EXPIRED_SESSION_THEME : undefined}>
      <ModalsProvider>{children}</ModalsProvider>
    </MantineThemeProvider>
  );
}
