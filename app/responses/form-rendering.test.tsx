import { fireEvent, screen } from "@testing-library/react-native";
import { Profiler } from "react";
import { fillField, renderNewResponse, runAndSettle } from "@/test/render-app";
import { AREA_SURVEY, groupOnOnePage } from "@/test/surveys";

const renderedNames = new Set<string>();

/** Wraps the module's real component in a Profiler. */
function mockProfileComponent(modulePath: string, exportName: string) {
  function ProfiledComponent(props) {
    const Component = jest.requireActual(modulePath)[exportName];
    return (
      <Profiler id={props.path.name} onRender={(name) => renderedNames.add(name)}>
        <Component {...props} />
      </Profiler>
    );
  }
  return { [exportName]: ProfiledComponent };
}

jest.mock("@/components/survey/input-question", () =>
  mockProfileComponent("@/components/survey/input-question", "InputQuestion"),
);
jest.mock("@/components/survey/calculation-card", () =>
  mockProfileComponent("@/components/survey/calculation-card", "CalculationCard"),
);

const PLOT_SURVEY = {
  questions: [
    ...AREA_SURVEY.questions,
    { name: "remarks", type: "text", parentGroupId: "page", labels: { en: "Remarks" } },
    {
      name: "permit",
      type: "text",
      parentGroupId: "page",
      relevant: "${width} > 50",
      labels: { en: "Permit" },
    },
  ],
};

test.each([
  ["only its own question", "Remarks", "a", ["remarks"]],
  ["its question and the calculation that changes", "Width", "3", ["area", "width"]],
  ["no other question when it reveals one", "Width", "60", ["area", "permit", "width"]],
])("a keystroke and its autosave render %s", async (_description, label, text, expectedNames) => {
  const { clock } = await renderNewResponse(PLOT_SURVEY);
  await fillField("Length", "2");
  renderedNames.clear();

  await fillField(label, text);
  await runAndSettle(() => clock.advanceTime(500));

  expect([...renderedNames].sort()).toEqual(expectedNames);
});

describe("a page of 1,000 questions", () => {
  const questions = groupOnOnePage(
    Array.from({ length: 1000 }, (_, index) => ({
      name: `q${index}`,
      type: "text",
      labels: { en: `Item ${index}` },
    })),
  );

  test("mounts only its first questions", async () => {
    await renderNewResponse({ questions });

    expect(screen.getAllByText(/^Item/)).toHaveLength(20);
  });

  test("mounts more when it is scrolled near its end", async () => {
    await renderNewResponse({ questions });

    fireEvent.scroll(screen.getByText("Item 19"), {
      nativeEvent: {
        contentOffset: { y: 1000 },
        contentSize: { height: 2000 },
        layoutMeasurement: { height: 600 },
      },
    });

    expect(screen.getAllByText(/^Item/)).toHaveLength(40);
  });
});
