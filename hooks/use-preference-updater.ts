import type { Preferences } from "@/lib/services/preferences";
import { updatePreferences } from "@/store/preferences-slice";
import { useAppDispatch } from "./use-store";
import { useToast } from "./use-toast";

export function usePreferenceUpdater(): (changes: Partial<Preferences>) => void {
  const dispatch = useAppDispatch();
  const { showError } = useToast();
  return (changes) => void dispatch(updatePreferences(changes)).catch(showError);
}
