import { defineConfig } from "drizzle-kit";

export default defineConfig({
  dialect: "sqlite",
  driver: "expo",
  casing: "snake_case",
  schema: ["./lib/db/schema.ts", "./lib/db/map-schema.ts"],
  out: "./lib/db/migrations",
});
