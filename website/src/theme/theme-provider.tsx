import "@fontsource/pacifico/latin-400.css";
import "@mantine/core/styles.css";
import "./icons.css";
import "./tokens.css";
import { MantineProvider } from "@mantine/core";
import type { ReactNode } from "react";
import { IconContext } from "react-icons";
import { resolveCssVariables, theme } from "./theme";

const ICON_OPTIONS = { className: "cf-icon" };

/** Follows the system's light or dark setting until the user chooses one. */
export function ThemeProvider({ children }: { children: ReactNode }): ReactNode {
  return (
    <MantineProvider theme={theme} cssVariablesResolver={resolveCssVariables} defaultColorScheme="auto">
      <IconContext value={ICON_OPTIONS}>{children}</IconContext>
    </MantineProvider>
  );
}
