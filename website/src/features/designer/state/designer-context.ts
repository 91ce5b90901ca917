import type { SurveyDefinition } from "@cairnfield/form-engine";
import { createContext, use, useCallback } from "react";
import { useStore } from "zustand";
import { mergeDefinitions } from "../merge/merge-definitions";
import type { DesignerState, DesignerStore } from "./designer-store";

export const DesignerContext = createContext<DesignerStore | null>(null);

export function useDesignerStore(): DesignerStore {
  const store = use(DesignerContext);
  if (!store) throw new Error("useDesignerStore was called outside DesignerContext");
  return store;
}

export function useDesigner<Value>(selectValue: (state: DesignerState) => Value): Value {
  return useStore(useDesignerStore(), selectValue);
}

function findFocusedTextField(): Element | undefined {
  const element = document.activeElement;
  const isTextField = element?.matches(":read-write:not([role=combobox])") ?? false;
  return element && isTextField ? element : undefined;
}

type DefinitionUpdate = (definition: SurveyDefinition) => SurveyDefinition;

/** Returns the function that makes an undoable edit. Edits typed into one field are undone together. */
export function useEditDefinition(): (update: DefinitionUpdate) => void {
  const store = useDesignerStore();
  return useCallback(
    (update) => {
      const { definition, applyEdit } = store.getState();
      applyEdit(update(definition), { coalescingKey: findFocusedTextField() });
    },
    [store],
  );
}

/** Returns the function that applies an edited copy of `base`. Changes received since `base` are kept. */
export function useApplyDefinition(base: SurveyDefinition): (edited: SurveyDefinition) => void {
  const editDefinition = useEditDefinition();
  return (edited) =>
    editDefinition((current) =>
      current === base ? edited : mergeDefinitions({ base, local: edited, remote: current }, () => "remote"),
    );
}
