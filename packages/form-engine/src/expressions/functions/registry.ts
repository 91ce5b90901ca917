import { DATE_FUNCTIONS } from "./date-functions.ts";
import { ENCODING_FUNCTIONS } from "./encoding-functions.ts";
import type { FunctionDefinition } from "./function-definition.ts";
import { GEO_FUNCTIONS } from "./geo-functions.ts";
import { LOGIC_FUNCTIONS } from "./logic-functions.ts";
import { LOOKUP_FUNCTIONS } from "./lookup-functions.ts";
import { NUMBER_FUNCTIONS } from "./number-functions.ts";
import { REGEX_FUNCTIONS } from "./regex-functions.ts";
import { REPEAT_FUNCTIONS } from "./repeat-functions.ts";
import { SELECT_FUNCTIONS } from "./select-functions.ts";
import { SHUFFLE_FUNCTIONS } from "./shuffle-functions.ts";
import { STRING_FUNCTIONS } from "./string-functions.ts";

const FUNCTIONS_BY_NAME = new Map(
  Object.entries({
    ...DATE_FUNCTIONS,
    ...ENCODING_FUNCTIONS,
    ...GEO_FUNCTIONS,
    ...LOGIC_FUNCTIONS,
    ...LOOKUP_FUNCTIONS,
    ...NUMBER_FUNCTIONS,
    ...REGEX_FUNCTIONS,
    ...REPEAT_FUNCTIONS,
    ...SELECT_FUNCTIONS,
    ...SHUFFLE_FUNCTIONS,
    ...STRING_FUNCTIONS,
  }),
);

export function findFunction(name: string): FunctionDefinition | undefined {
  return FUNCTIONS_BY_NAME.get(name);
}
