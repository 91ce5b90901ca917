import { screen } from "@testing-library/react-native";
import { fillField, pressButton, pressControl, renderNewResponse } from "@/test/render-app";
import { AGE_SURVEY } from "@/test/surveys";

const [AGE] = AGE_SURVEY.questions;
const ENGLISH_MESSAGE = AGE.constraintMsg.en;
const SPANISH_MESSAGE = "La edad debe ser menor de 120.";

test.each([
  ["its Spanish message", { en: ENGLISH_MESSAGE, es: SPANISH_MESSAGE }, SPANISH_MESSAGE],
  ["its English message when it has no Spanish one", { en: ENGLISH_MESSAGE }, ENGLISH_MESSAGE],
])("in Spanish, a failing constraint shows %s", async (_description, constraintMsg, expectedMessage) => {
  await renderNewResponse({ languages: ["en", "es"], questions: [{ ...AGE, constraintMsg }] });
  await fillField("Age", "150");
  await pressButton("Language: English");
  await pressControl("radio", "Español");

  await pressButton("Enviar");

  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
});
