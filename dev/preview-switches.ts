function getInput(elementId: string): HTMLInputElement {
  const input = document.getElementById(elementId);
  if (!(input instanceof HTMLInputElement))
    throw new Error(`preview.html has no input with id "${elementId}"`);
  return input;
}

/** Connects a checkbox of `preview.html` to a fake. Its state survives a reload, as a phone's settings do. */
export function bindSwitch(elementId: string, onChange: (isOn: boolean) => void): void {
  const checkbox = getInput(elementId);
  const storageKey = `preview.${elementId}`;
  checkbox.checked = localStorage.getItem(storageKey) === "true";
  checkbox.disabled = false;
  onChange(checkbox.checked);
  checkbox.addEventListener("change", () => {
    localStorage.setItem(storageKey, String(checkbox.checked));
    onChange(checkbox.checked);
  });
}

export function turnSwitchOff(elementId: string): void {
  const checkbox = getInput(elementId);
  if (checkbox.checked) checkbox.click();
}

/** Stores a text field of `preview.html` as a switch is stored. Returns a function that reads the stored text. */
export function bindTextField(elementId: string): () => string {
  const field = getInput(elementId);
  const storageKey = `preview.${elementId}`;
  const readText = (): string => localStorage.getItem(storageKey) ?? "";
  field.value = readText();
  field.disabled = false;
  field.addEventListener("input", () => localStorage.setItem(storageKey, field.value));
  return readText;
}
