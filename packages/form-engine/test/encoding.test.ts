import { describe, expect, test } from "vitest";

import { validateSubmission } from "../src/index.ts";
import { buildCalculate, buildList, buildQuestion, buildUuid, TEST_CONTEXT } from "./builders.ts";
import { FormScenario } from "./form-scenario.ts";

// The expected hashes are coreutils' and OpenSSL's.
test.each([
  ["digest('abc', 'MD5', 'hex')", "900150983cd24fb0d6963f7d28e17f72"],
  ["digest('abc', 'SHA-1', 'hex')", "a9993e364706816aba3e25717850c26c9cd0d89d"],
  ["digest('árbol', 'SHA-256')", "p6QmMM4ZMt1a9Fgqks+rdvbvGHwkiAbZuPmaMUh8O+g="],
  ["substr(digest('abc', 'SHA-384', 'hex'), 80)", "58baeca134c825a7"],
  ["substr(digest('abc', 'SHA-512', 'hex'), 112)", "2a9ac94fa54ca49f"],
  ["digest('', 'MD5', 'hex')", "d41d8cd98f00b204e9800998ecf8427e"],
  ["digest('abc', concat('SHA-', 3))", undefined],
])("%s gives %s", (calculation, expected) => {
  expect(new FormScenario([buildCalculate("hash", calculation)]).getValue("hash")).toBe(expected);
});

describe("extract-signed", () => {
  // Signed with node:crypto.
  const PUBLIC_KEY = "81fIwX55a7TX0lg5haQmHvdey99f5cBszPtTSai9bbw=";
  const SIGNED_PERMIT =
    "UxxToTZ4BuBvK9twmHcDBp9pTRtFO2afUXthifF4gWpP/mVCFYwUiAXGUc2munhXeZN/jPxsBEXb/OxQYeZaAVBlcm1pdCA0NzExOiDDoXJib2w=";

  function createPermitForm(publicKey: string): FormScenario {
    return new FormScenario([
      buildQuestion("permits", "repeat"),
      buildQuestion("code", "barcode", { parentRepeatId: "permits" }),
      buildCalculate("permit", `extract-signed(\${code}, '${publicKey}')`, { parentRepeatId: "permits" }),
    ]);
  }

  test("gives the message of a valid signature", () => {
    const form = createPermitForm(PUBLIC_KEY);

    const rowId = form.addRow("permits", { code: SIGNED_PERMIT });

    expect(form.getValue("permit", rowId)).toBe("Permit 4711: árbol");
  });

  test.each([
    ["an altered message", SIGNED_PERMIT.replace("NzEx", "NzEy"), PUBLIC_KEY],
    ["another key", SIGNED_PERMIT, PUBLIC_KEY.replace("81fI", "81fJ")],
    ["a key of the wrong length", SIGNED_PERMIT, "81fI"],
    ["a code shorter than a signature", "UxxT", PUBLIC_KEY],
    ["a code that is not Base64", "permit #4711", PUBLIC_KEY],
  ])("is empty for %s", (_description, code, publicKey) => {
    const form = createPermitForm(publicKey);

    const rowId = form.addRow("permits", { code });

    expect(form.getValue("permit", rowId)).toBeUndefined();
  });

  test("makes a submission with 300 signatures too large", () => {
    // This key is not on the curve, so each check fails early and the test stays quick.
    const { survey } = createPermitForm(`${"/".repeat(42)}8=`);
    const permits = buildList(300, (index) => ({ id: buildUuid(index), answers: { code: SIGNED_PERMIT } }));

    const { errors } = validateSubmission(survey, { permits }, TEST_CONTEXT);

    expect(errors).toEqual([{ path: { name: "" }, code: "response_too_large" }]);
  });
});
