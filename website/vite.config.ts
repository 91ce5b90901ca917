import { fileURLToPath } from "node:url";
import react from "@vitejs/plugin-react";
import { defineConfig } from "vite";

export default defineConfig({
  base: "/admin/",
  plugins: [react()],
  resolve: { alias: { "~": fileURLToPath(new URL("src", import.meta.url)) } },
  build: {
    // Two pages, so that a public link loads none of the admin's code.
    rolldownOptions: { input: ["index.html", "form.html"] },
  },
});
