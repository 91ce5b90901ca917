import { StrictMode, type ReactNode } from "react";
import { createRoot } from "react-dom/client";
import { ThemeProvider } from "~/theme/theme-provider";

export function renderRoot(page: ReactNode): void {
  const container = document.getElementById("root");
  if (!container) throw new Error('the document has no element with id "root"');
  createRoot(container).render(
    <StrictMode>
      <ThemeProvider>{page}</ThemeProvider>
    </StrictMode>,
  );
}
