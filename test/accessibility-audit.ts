import { isHiddenFromAccessibility, screen, within } from "@testing-library/react-native";
import type { ReactTestInstance } from "react-test-renderer";

function isControl({ type, props }: ReactTestInstance) {
  // `Pressable` gives its native view an `onClick`.
  return type === "TextInput" || (typeof type === "string" && (props.onClick || props.onAccessibilityAction));
}

function getName(control: ReactTestInstance) {
  const texts = within(control).queryAllByText(/./);
  return control.props["aria-label"] || control.props.accessibilityLabel || texts[0]?.children.join("");
}

/** VoiceOver treats an `accessible` view as one element and cannot reach a control inside it. */
function hasAccessibleAncestor({ parent }: ReactTestInstance) {
  if (!parent || parent.type === "Modal") return false;
  return (typeof parent.type === "string" && parent.props.accessible) || hasAccessibleAncestor(parent);
}

/** The native props of the controls on the screen. A browser shows neither `accessible` nor native-only roles. */
export function listControls() {
  return screen.UNSAFE_root.findAll((node) => isControl(node) && !isHiddenFromAccessibility(node)).map(
    (control) => ({
      name: getName(control),
      role:
        control.type === "TextInput" ? "textbox" : (control.props.role ?? control.props.accessibilityRole),
      isReachable: control.props.accessible !== false && !hasAccessibleAncestor(control),
    }),
  );
}
