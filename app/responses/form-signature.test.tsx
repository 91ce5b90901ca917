import { createHash } from "node:crypto";
import { fillField, pressButton, renderNewResponse, submitAndSend } from "@/test/render-app";
import { MEDIA_SURVEY } from "@/test/surveys";

async function drawSignature() {
  const fixture = await renderNewResponse(MEDIA_SURVEY);
  await pressButton("Tap to sign: Signature");
  await fillField("Signature canvas", "F. Worker");
  return fixture;
}

test("declares a signature as a PNG with its size and hash", async () => {
  const { api } = await drawSignature();

  await pressButton("Done");

  const { answers, attachments } = await submitAndSend(api);
  expect(attachments).toEqual([
    {
      id: answers.signature,
      questionName: "signature",
      kind: "signature",
      mime: "image/png",
      sizeBytes: 9,
      sha256: createHash("sha256").update("F. Worker").digest("hex"),
    },
  ]);
});

test("leaves the question unanswered when the pad is blank", async () => {
  const { api } = await drawSignature();
  await pressButton("Clear");

  await pressButton("Done");

  expect((await submitAndSend(api)).answers).toEqual({});
});
