import { screen } from "@testing-library/react-native";
import { AccessibilityInfo } from "react-native";
import { motion } from "@/constants/design-tokens";
import { fillField, pressButton, renderNewResponse, runAndSettle } from "@/test/render-app";
import { AGE_CHECK, AGE_QUESTIONS, groupOnOnePage, REMARKS } from "@/test/surveys";

const TWO_REQUIRED_SURVEY = {
  questions: groupOnOnePage([
    { name: "street", type: "text", required: true, labels: { en: "Street" } },
    { name: "town", type: "text", required: true, labels: { en: "Town" } },
  ]),
};
const sendEvent = jest.mocked(AccessibilityInfo.sendAccessibilityEvent);

beforeEach(() => sendEvent.mockClear());

/** The props of each view that has been given the screen reader's focus, once the page's transition has ended. */
async function listFocusedProps(clock) {
  await runAndSettle(() => clock.advanceTime(motion.slideDurationMs));
  return sendEvent.mock.calls.filter(([, eventType]) => eventType === "focus").map(([view]) => view.props);
}

test("a refused Submit moves the focus to its first error, which names the question", async () => {
  const { clock } = await renderNewResponse(TWO_REQUIRED_SURVEY);

  await pressButton("Submit");

  expect(await listFocusedProps(clock)).toMatchObject([
    { role: "alert", "aria-label": "Not submitted. Street: This question needs an answer." },
  ]);
});

test("a second refused Submit moves the focus to the error that is first by then", async () => {
  const { clock } = await renderNewResponse(TWO_REQUIRED_SURVEY);
  await pressButton("Submit");
  await fillField("Street", "Mill Lane");

  await pressButton("Submit");

  expect((await listFocusedProps(clock)).at(-1)["aria-label"]).toMatch(/^Not submitted\. Town: /);
});

test("a refused Next moves the focus to the blocking note", async () => {
  const { clock } = await renderNewResponse({
    questions: [...groupOnOnePage([...AGE_QUESTIONS, AGE_CHECK]), REMARKS],
  });
  await fillField("Years at this address", "40");

  await pressButton("Next");

  const [focusedProps] = await listFocusedProps(clock);
  const note = screen.getAllByRole("alert").find(({ props }) => props.children === focusedProps.children);
  expect(note).toHaveTextContent(/Nobody can have lived here/);
});
