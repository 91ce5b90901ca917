/** Connects a checkbox of `preview.html` to a fake. Its state survives a reload, as a phone's settings do. */
export function bindSwitch(elementId: string, onChange: (isOn: boolean) => void): void {
  const checkbox = document.getElementById(elementId);
  if (!(checkbox instanceof HTMLInputElement))
    throw new Error(`preview.html has no input with id "${elementId}"`);

  const storageKey = `preview.${elementId}`;
  checkbox.checked = localStorage.getItem(storageKey) === "true";
  checkbox.disabled = false;
  onChange(checkbox.checked);
  checkbox.addEventListener("change", () => {
    localStorage.setItem(storageKey, String(checkbox.checked));
    onChange(checkbox.checked);
  });
}
