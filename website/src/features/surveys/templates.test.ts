import { validateDefinition } from "@cairnfield/form-engine";
import { expect, test } from "vitest";
import { BLANK_TEMPLATE, buildDefinition, TEMPLATES } from "./templates";

test.each(TEMPLATES.filter((template) => template !== BLANK_TEMPLATE))(
  "the template $title can be published as it is",
  (template) => {
    expect(validateDefinition(buildDefinition(template, template.title, "en"))).toEqual([]);
  },
);
