import "react-native-gesture-handler/jestSetup";
import { configure } from "@testing-library/react-native";

configure({ asyncUtilTimeout: 10_000 });

jest.mock("react-native-keyboard-controller", () =>
  jest.requireActual("react-native-keyboard-controller/jest"),
);
jest.mock(
  "react-native-safe-area-context",
  () => jest.requireActual("react-native-safe-area-context/jest/mock").default,
);
