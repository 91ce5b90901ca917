import { addEmailBreakPoints } from "./line-breaks";

test("lets an e-mail address break before its at sign and its dots", () => {
  const segments = addEmailBreakPoints("field.worker@alderbay.example").split("\u200B");

  expect(segments).toEqual(["field", ".worker", "@alderbay", ".example"]);
});
