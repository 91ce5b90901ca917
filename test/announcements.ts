import { AccessibilityInfo } from "react-native";

const announce = jest.mocked(AccessibilityInfo.announceForAccessibility);

beforeEach(() => announce.mockClear());

/** What the screen reader has been given to speak in this test, in order. */
export function listAnnouncements() {
  return announce.mock.calls.map(([message]) => message);
}
