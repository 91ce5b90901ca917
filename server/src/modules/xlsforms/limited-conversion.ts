import { createInvalidFileError } from "../../imports/errors.ts";
import type { NamedFile } from "../../imports/named-file.ts";
import { BYTES_PER_MEGABYTE } from "../../units.ts";
import { MAX_DEFINITION_BYTES } from "../surveys/limits.ts";
import { convertXlsform } from "./import/convert-xlsform.ts";
import type { XlsformConversion } from "./schemas.ts";

/** Refuses a form that could not be saved as a draft. A workbook is compressed, so a small one can exceed the limit. */
export async function convertXlsformWithinLimit(files: NamedFile[]): Promise<XlsformConversion> {
  const conversion = await convertXlsform(files);
  const bodyBytes = Buffer.byteLength(JSON.stringify({ definition: conversion.definition }));
  if (bodyBytes > MAX_DEFINITION_BYTES) {
    const megabytes = Math.ceil(bodyBytes / BYTES_PER_MEGABYTE);
    throw createInvalidFileError(
      `converted survey is ${megabytes} MB, which exceeds the limit of ${MAX_DEFINITION_BYTES / BYTES_PER_MEGABYTE} MB; remove unused choices, columns or languages`,
    );
  }
  return conversion;
}
