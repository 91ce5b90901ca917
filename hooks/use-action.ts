import { useRef, useState } from "react";
import { useToast } from "./use-toast";

interface ActionRunner {
  isBusy: boolean;
  /** Ignores a call while an action runs, so that a double tap acts once. A failure is shown as a toast. */
  runAction: (action: () => Promise<unknown>) => void;
}

export function useAction(): ActionRunner {
  const { showError } = useToast();
  const isRunning = useRef(false);
  const [isBusy, setIsBusy] = useState(false);

  function setRunning(value: boolean): void {
    isRunning.current = value;
    setIsBusy(value);
  }

  function runAction(action: () => Promise<unknown>): void {
    if (isRunning.current) return;
    setRunning(true);
    action()
      .catch(showError)
      .finally(() => setRunning(false));
  }

  return { isBusy, runAction };
}
