import { expect, test } from "vitest";
import { findLanguageCode } from "../src/index.ts";

test.each(["es", "ES", "es-MX", "Spanish", "Español", "Español (es)"])("reads %j as Spanish", (language) => {
  expect(findLanguageCode(language)).toBe("es");
});
