import { parsePortalAddress } from "./portal-address";

test.each([
  ["https://survey.example.org", "https://survey.example.org"],
  [" HTTPS://Survey.Example.org/ ", "https://survey.example.org"],
  ["survey.example.org", "https://survey.example.org"],
  ["survey.example.org:8443", "https://survey.example.org:8443"],
  ["https://example.org:443/cairnfield/?source=mail#top", "https://example.org/cairnfield"],
])("reads %j as %s", (input, baseUrl) => {
  expect(parsePortalAddress(input)).toEqual({ isValid: true, baseUrl });
});

test.each([
  ["  ", "empty"],
  ["http://survey.example.org", "not_https"],
  ["ftp://survey.example.org", "not_https"],
  ["https://", "malformed"],
  ["alder bay", "malformed"],
  ["worker@alderbay.example", "malformed"],
])("refuses %j as %s", (input, error) => {
  expect(parsePortalAddress(input)).toEqual({ isValid: false, error });
});
