import { compileSurvey, createFormState, listChoices, type SurveyDefinition } from "@cairnfield/form-engine";
import { expect, test } from "vitest";
import { buildChoice, buildScope, buildSurvey } from "~/test/survey-builder";
import { createLink, parseCascade, setCascade } from "./cascades";
import { setChoiceValue } from "./choice-edits";

const WARDS = [
  buildChoice("quay", "Quay", { size: "big", zone: "north bank" }),
  buildChoice("mill", "Mill", { size: "big", zone: "South" }),
];

function buildWardSurvey(regionType = "select_one", choiceFilter?: string): SurveyDefinition {
  return buildSurvey(
    [
      { name: "region", type: regionType, choiceListId: "regions" },
      { name: "ward", type: "select_one", choiceListId: "wards", choiceFilter },
    ],
    { regions: [buildChoice("n", "North bank"), buildChoice("s", "South")], wards: WARDS },
  );
}

function linkWardToRegion(definition: SurveyDefinition): SurveyDefinition {
  const [region, ward] = definition.questions;
  return setCascade(definition, ward, [createLink(definition, WARDS, region)]);
}

function listOfferedWards(definition: SurveyDefinition, region: string | string[]): string[] {
  const survey = compileSurvey(definition);
  const state = createFormState(survey, { region }, { now: "2026-03-10T12:00:00Z" });
  return listChoices(survey, state, { name: "ward" }).map(({ value }) => value);
}

test.each([
  ["select_one", "n", ["quay"]],
  ["select_multiple", ["n", "s"], ["quay", "mill"]],
])("links to a %s through the column that holds its labels", (type, answer, expectedWards) => {
  expect(listOfferedWards(linkWardToRegion(buildWardSurvey(type)), answer)).toEqual(expectedWards);
});

test("a cascade follows a change of its parent's stored value", () => {
  const edited = setChoiceValue(buildScope(linkWardToRegion(buildWardSurvey()), "region"), 0, "north");

  expect(listOfferedWards(edited, "north")).toEqual(["quay"]);
});

test.each([
  ["zone=${region}", ["zone"]],
  ["${region} = zone and size = ${region}", ["zone", "size"]],
  ["zone = ${region} or name = 'other'", undefined],
  ["zone != ${region}", undefined],
])("reads the filter %s as links through %j", (choiceFilter, expectedColumns) => {
  const { definition, question } = buildScope(buildWardSurvey("select_one", choiceFilter), "ward");

  expect(parseCascade(definition, question)?.map(({ column }) => column)).toEqual(expectedColumns);
});
