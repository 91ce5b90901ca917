import "@fontsource/pacifico/latin-400.css";
import "@mantine/core/styles.css";
import "./tokens.css";
import { MantineProvider } from "@mantine/core";
import type { ReactNode } from "react";
import { resolveCssVariables, theme } from "./theme";

/** Follows the system's light or dark setting until the user chooses one. */
export function ThemeProvider({ children }: { children: ReactNode }): ReactNode {
  return (
    <MantineProvider theme={theme} cssVariablesResolver={resolveCssVariables} defaultColorScheme="auto">
      {children}
    </MantineProvider>
  );
}
