import { parsePublicLink } from "./public-link";

const PORTAL_URLS = { defaultPortalUrl: "https://chosen.example", cloudPortalUrl: "http://localhost:4000" };

test.each([
  ["PARK27KM9X", "https://chosen.example"],
  [" park2-7km9x\n", "https://chosen.example"],
  ["PARK2 \u2013 7KM9X", "https://chosen.example"],
  ["https://survey.example/s/PARK27KM9X", "https://survey.example"],
  ["HTTPS://SURVEY.EXAMPLE/S/PARK27KM9X/?utm_source=poster", "https://survey.example"],
  ["survey.example/field/s/park2-7km9x", "https://survey.example/field"],
  ["Tell us at https://survey.example/s/PARK27KM9X.", "https://survey.example"],
  ["cairnfield://s/PARK27KM9X?server=https%3A%2F%2Fsurvey.example", "https://survey.example"],
  ["cairnfield://s/PARK27KM9X", "https://chosen.example"],
  ["http://localhost:4000/s/PARK27KM9X", "http://localhost:4000"],
])("reads %j as a code on %s", (input, baseUrl) => {
  expect(parsePublicLink(input, PORTAL_URLS)).toEqual({ isValid: true, baseUrl, code: "PARK27KM9X" });
});

test.each([
  ["  ", "empty"],
  ["PARK27", "malformed"],
  ["https://example.org/menu", "malformed"],
  ["http://survey.example/s/PARK27KM9X", "not_https"],
  ["cairnfield://s/PARK27KM9X?server=http%3A%2F%2Fsurvey.example", "not_https"],
])("refuses %j as %s", (input, error) => {
  expect(parsePublicLink(input, PORTAL_URLS)).toEqual({ isValid: false, error });
});

test("refuses a bare code when no server is known", () => {
  expect(parsePublicLink("PARK27KM9X", {})).toEqual({ isValid: false, error: "no_server" });
});
