import { autocompletion, type CompletionContext } from "@codemirror/autocomplete";
import { Compartment, Transaction, type Extension } from "@codemirror/state";
import { EditorView, type ViewUpdate } from "@codemirror/view";
import { useEffect, useEffectEvent, useRef, type RefObject } from "react";
import { BASE_EXTENSIONS } from "./editor-extensions";
import { findCompletions, type CompletionScope } from "./expression-completion";

const extensionCompartment = new Compartment();

interface CodeEditorOptions {
  value: string;
  /** Applied again whenever its identity changes. */
  extension: Extension;
  completionScope: CompletionScope;
  onChange: (value: string) => void;
}

interface CodeEditor {
  containerRef: RefObject<HTMLDivElement | null>;
  insertText: (text: string) => void;
}

/** A CodeMirror view that is controlled by `value`. */
export function useCodeEditor({
  value,
  extension,
  completionScope,
  onChange,
}: CodeEditorOptions): CodeEditor {
  const containerRef = useRef<HTMLDivElement>(null);
  const viewRef = useRef<EditorView>(null);

  const completeToken = useEffectEvent((context: CompletionContext) =>
    findCompletions(context, completionScope),
  );
  const reportUpdate = useEffectEvent(({ docChanged, transactions, state }: ViewUpdate) => {
    const isExternal = transactions.some((transaction) => transaction.annotation(Transaction.remote));
    if (docChanged && !isExternal) onChange(state.doc.toString());
  });

  useEffect(() => {
    const view = new EditorView({
      parent: containerRef.current ?? undefined,
      extensions: [
        BASE_EXTENSIONS,
        extensionCompartment.of([]),
        autocompletion({ override: [(context) => completeToken(context)], icons: false }),
        EditorView.updateListener.of((update) => reportUpdate(update)),
      ],
    });
    viewRef.current = view;
    return () => view.destroy();
  }, []);

  useEffect(() => {
    const view = viewRef.current;
    if (!view) return;
    const text = view.state.toText(value);
    // The owner stores blank text as no value, which must not remove a typed space.
    const isBlank = value === "" && view.state.doc.toString().trim() === "";
    if (isBlank || text.eq(view.state.doc)) return;
    view.dispatch({
      changes: { from: 0, to: view.state.doc.length, insert: text },
      selection: { anchor: text.length },
      annotations: Transaction.remote.of(true),
    });
  }, [value]);

  useEffect(() => {
    viewRef.current?.dispatch({ effects: extensionCompartment.reconfigure(extension) });
  }, [extension]);

  function insertText(text: string): void {
    const view = viewRef.current;
    view?.dispatch(view.state.replaceSelection(text));
    view?.focus();
  }

  return { containerRef, insertText };
}
