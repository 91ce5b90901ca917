import { AccessibilityInfo } from "react-native";

const announceMock = jest.mocked(AccessibilityInfo.announceForAccessibility);

beforeEach(() => announceMock.mockClear());

/** What the screen reader has been given to speak in this test, in order. */
export function listAnnouncements() {
  return announceMock.mock.calls.map(([message]) => message);
}
