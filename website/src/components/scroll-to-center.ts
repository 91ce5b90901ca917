/** A `ref` callback for an element that may mount out of view. */
export function scrollToCenter(element: HTMLElement | null): void {
  element?.scrollIntoView({ block: "center" });
}
