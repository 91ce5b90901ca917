import * as fc from "fast-check";

import { getQuestion, type AnswerValue, type Question } from "../src/index.ts";
import { buildCalculate, buildCascade, buildQuestion } from "./builders.ts";
import { FormScenario } from "./form-scenario.ts";

const IN_PLOTS = { parentRepeatId: "plots" };
const IN_STEMS = { parentRepeatId: "stems" };
const IN_VISITS = { parentRepeatId: "visits" };

/** Every kind of dependency: forwards and backwards, into, out of and across repeats. */
const QUESTIONS: Question[] = [
  buildCalculate("summary", "concat(${total}, '/', count(${stems}), '/', join(',', ${visit_code}))"),
  buildQuestion("limit", "integer", { defaultValue: "2", constraint: ". != count(${plots}) + 2" }),
  buildQuestion("due", "date", { constraint: ". >= today()" }),
  buildQuestion("seen_at", "datetime"),
  buildCalculate("seen_day", "format-date(${seen_at}, '%d')"),
  buildCalculate("sample_id", "concat(uuid(), ${limit})", { relevant: "${limit} != 3" }),
  buildCalculate("started_at", "once(now())"),
  buildCalculate("ended_at", "now()"),
  buildCalculate("duration", "${ended_at} - ${started_at}"),
  buildCalculate("total_at_change", "${total}", { trigger: "${limit}" }),
  buildQuestion("site", "group", { relevant: "${limit} != 0" }),
  buildQuestion("plots", "repeat", { parentGroupId: "site" }),
  ...buildCascade({ ...IN_PLOTS, relevant: "position(..) != ${limit}" }),
  buildCalculate("ward_label", "jr:choice-name(${ward}, '${ward}')", IN_PLOTS),
  buildQuestion("stems", "repeat", { ...IN_PLOTS, relevant: "${ward} != 'marsh'" }),
  buildQuestion("girth", "decimal", {
    ...IN_STEMS,
    defaultValue: "position(..)",
    constraint: ". <= ${plot_total}",
  }),
  buildCalculate("share", "${girth} div ${total} + position(../..)", {
    ...IN_STEMS,
    relevant: "${girth} > 1",
  }),
  buildCalculate("first_girth", "indexed-repeat(${girth}, ${stems}, 1)", IN_STEMS),
  buildCalculate("plot_total", "sum(${girth})", IN_PLOTS),
  buildQuestion("estimate", "decimal", { ...IN_PLOTS, calculation: "${plot_total} * 2" }),
  buildCalculate("previous_total", "indexed-repeat(${plot_total}, ${plots}, position(..) - 1)", IN_PLOTS),
  buildCalculate("total", "sum(${plot_total})"),
  buildQuestion("visits", "repeat", { repeatCount: "${limit}" }),
  buildQuestion("species", "select_multiple", {
    ...IN_VISITS,
    choiceListId: "species",
    choiceFilter: "name != 'elm' or ${total} > 2 or ${due} > today()",
  }),
  buildCalculate(
    "visit_code",
    "concat(${species}, indexed-repeat(${estimate}, ${plots}, position(..)))",
    IN_VISITS,
  ),
  buildQuestion("remarks", "text", { relevant: "${total} > 8 or ${due} = today()", required: true }),
];

const INPUTS_BY_NAME: Record<string, AnswerValue[]> = {
  limit: ["0", "1", "2", "3", "x"],
  due: ["2026-03-02", "2026-03-06", "2026-04-01"],
  seen_at: ["2026-03-01T23:30:00Z"],
  district: ["north", "south"],
  ward: ["harbour", "central", "marsh"],
  girth: ["0,1", "2.2", "7", "-1", " "],
  estimate: ["5"],
  species: [["oak"], ["elm", "ash"], []],
  remarks: ["Checked", "a\u0000\uD800"],
};

const TIMES = ["2026-03-02T23:59:00.000+01:00", "2026-03-06T08:00:00.000+01:00", "2026-03-05T20:00:00-08:00"];

/** `rowIndex` picks among whichever rows exist when the edit is applied. */
type Edit =
  | { kind: "setAnswer"; name: string; value: AnswerValue | undefined; rowIndex: number }
  | { kind: "addRow" | "removeRow"; name: string; rowIndex: number }
  | { kind: "setTime"; now: string };

const answerEditArbitraries = Object.entries(INPUTS_BY_NAME).map(([name, inputs]) =>
  fc.record({
    kind: fc.constant("setAnswer"),
    name: fc.constant(name),
    value: fc.constantFrom(...inputs, undefined),
    rowIndex: fc.nat(5),
  }),
);
const rowEditArbitrary = fc.record({
  kind: fc.constantFrom("addRow", "addRow", "addRow", "removeRow"),
  name: fc.constantFrom("plots", "stems"),
  rowIndex: fc.nat(5),
});
const timeEditArbitrary = fc.record({ kind: fc.constant("setTime"), now: fc.constantFrom(...TIMES) });

export const editsArbitrary: fc.Arbitrary<Edit[]> = fc.array(
  fc.oneof(...answerEditArbitraries, { arbitrary: rowEditArbitrary, weight: 5 }, timeEditArbitrary),
  { maxLength: 50, size: "max" },
);

/** The visible rows that hold a question, or [undefined] for a top-level question. */
function listEnclosingRowIds(form: FormScenario, name: string): (string | undefined)[] {
  const repeatName = getQuestion(form.survey, name).parentRepeatId;
  if (repeatName === undefined) return [undefined];
  return listEnclosingRowIds(form, repeatName).flatMap((rowId) => form.listRowIds(repeatName, rowId));
}

export function listFilteredChoices(form: FormScenario): string[][] {
  return ["ward", "species"].flatMap((name) =>
    listEnclosingRowIds(form, name).map((rowId) => form.listChoiceValues(name, rowId)),
  );
}

function applyEdit(form: FormScenario, edit: Edit): void {
  if (edit.kind === "setTime") return form.setTime(edit.now);
  const rowIds = listEnclosingRowIds(form, edit.name);
  if (rowIds.length === 0) return;
  const rowId = rowIds[edit.rowIndex % rowIds.length];
  if (edit.kind === "setAnswer") {
    form.setAnswer(edit.name, edit.value, rowId);
  } else if (edit.kind === "addRow") {
    form.addRow(edit.name, {}, rowId);
  } else {
    const childRowIds = form.listRowIds(edit.name, rowId);
    const childRowId = childRowIds[edit.rowIndex % childRowIds.length];
    if (childRowId) form.removeRow(childRowId);
  }
}

export function createEditedForm(edits: readonly Edit[]): FormScenario {
  const form = new FormScenario(QUESTIONS);
  for (const edit of edits) {
    applyEdit(form, edit);
    // Fills the selector's cache as a screen would, so that a missed invalidation shows.
    listFilteredChoices(form);
  }
  return form;
}
