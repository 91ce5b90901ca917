import type { Choice, SurveyDefinition } from "@cairnfield/form-engine";
import { closestCenter, DndContext, PointerSensor, useSensor, useSensors } from "@dnd-kit/core";
import { SortableContext, verticalListSortingStrategy } from "@dnd-kit/sortable";
import { useElementSize } from "@mantine/hooks";
import { defaultRangeExtractor, useVirtualizer } from "@tanstack/react-virtual";
import { useLayoutEffect, useRef, useState, type ReactNode } from "react";
import { flushSync } from "react-dom";
import { useRemSize } from "~/features/designer/use-rem-size";
import { getQuestionLabel } from "~/features/designer-logic/question-lookup";
import { getEnglishLanguageName } from "~/text/language-names";
import type { CascadeLink } from "./cascades";
import { ChoiceRow } from "./choice-row";
import { ChoiceSearch } from "./choice-search";
import classes from "./choices.module.css";
import { NewChoiceInput } from "./new-choice-input";
import { getRowLayout } from "./row-layout";
import type { ChoiceActions } from "./use-choice-actions";

const VISIBLE_ROW_COUNT = 10;
const OVERSCAN_ROW_COUNT = 4;
const SENSOR_OPTIONS = { activationConstraint: { distance: 4 } };

interface ChoiceTableProps {
  definition: SurveyDefinition;
  choices: Choice[];
  language: string;
  links: CascadeLink[];
  actions: ChoiceActions;
  onPasteLines: (text: string) => void;
}

export function ChoiceTable({
  definition,
  choices,
  language,
  links,
  actions,
  onPasteLines,
}: ChoiceTableProps): ReactNode {
  const viewportRef = useRef<HTMLDivElement>(null);
  const newChoiceRef = useRef<HTMLInputElement>(null);
  const [matchIndex, setMatchIndex] = useState<number>();
  const [draggedIndex, setDraggedIndex] = useState<number>();
  const remSizePx = useRemSize();
  const { ref: tableRef, width: tableWidthPx } = useElementSize();
  const { isStacked, heightRem } = getRowLayout(links.length, tableWidthPx / remSizePx);
  const sensors = useSensors(useSensor(PointerSensor, SENSOR_OPTIONS));
  // eslint-disable-next-line react-hooks/incompatible-library -- The virtualizer is not passed to memoized code.
  const virtualizer = useVirtualizer({
    count: choices.length,
    getScrollElement: () => viewportRef.current,
    estimateSize: () => heightRem * remSizePx,
    overscan: OVERSCAN_ROW_COUNT,
    // A row stays mounted while it is dragged out of view.
    rangeExtractor: (range) =>
      [...new Set([...defaultRangeExtractor(range), draggedIndex ?? range.startIndex])].sort((a, b) => a - b),
  });
  useLayoutEffect(() => virtualizer.measure(), [virtualizer, heightRem]);
  const rows = virtualizer.getVirtualItems();

  function focusControl(index: number, selector: "input" | "button"): void {
    const control = viewportRef.current?.querySelector<HTMLElement>(`[data-index="${index}"] ${selector}`);
    (control ?? newChoiceRef.current)?.focus();
  }

  function moveChoice(fromIndex: number, toIndex: number): void {
    if (toIndex === fromIndex || toIndex < 0 || toIndex >= choices.length) return;
    actions.moveChoice(fromIndex, toIndex);
    focusControl(toIndex, "button");
  }

  return (
    <div>
      {choices.length > VISIBLE_ROW_COUNT && (
        <ChoiceSearch
          choices={choices}
          matchIndex={matchIndex}
          onMatch={(index) => {
            setMatchIndex(index);
            if (index !== undefined) virtualizer.scrollToIndex(index, { align: "center" });
          }}
        />
      )}
      <div ref={tableRef} data-stacked={isStacked}>
        {choices.length > 0 && (
          <div className={classes.headings} aria-hidden>
            <div className={classes.fields}>
              <span className={classes.label}>Label</span>
              {links.map(({ parent }, index) => (
                <span key={index} className={classes.cell}>
                  {getQuestionLabel(definition, parent)}
                </span>
              ))}
              <span className={classes.cell}>Stored value</span>
            </div>
          </div>
        )}
        <DndContext
          sensors={sensors}
          collisionDetection={closestCenter}
          onDragStart={({ active }) => setDraggedIndex(Number(active.id) - 1)}
          onDragCancel={() => setDraggedIndex(undefined)}
          onDragEnd={({ active, over }) => {
            setDraggedIndex(undefined);
            if (over) moveChoice(Number(active.id) - 1, Number(over.id) - 1);
          }}
        >
          <SortableContext items={rows.map(({ index }) => index + 1)} strategy={verticalListSortingStrategy}>
            <div ref={viewportRef} className={classes.viewport}>
              <div style={{ position: "relative", height: virtualizer.getTotalSize() }}>
                {rows.map(({ index, start }) => {
                  const choice = choices[index];
                  return (
                    choice && (
                      <ChoiceRow
                        key={index}
                        definition={definition}
                        choice={choice}
                        index={index}
                        topPx={start}
                        language={language}
                        links={links}
                        isHighlighted={index === matchIndex}
                        actions={actions}
                        onMove={(offset) => moveChoice(index, index + offset)}
                        onEnter={() => focusControl(index + 1, "input")}
                      />
                    )
                  );
                })}
              </div>
            </div>
          </SortableContext>
        </DndContext>
      </div>
      <NewChoiceInput
        ref={newChoiceRef}
        placeholder={
          language === definition.defaultLang
            ? "Type a choice and press Enter"
            : `Type a choice in ${getEnglishLanguageName(definition.defaultLang)}`
        }
        onAdd={(label) => {
          flushSync(() => actions.appendChoice(label));
          virtualizer.scrollToIndex(choices.length);
        }}
        onPasteLines={onPasteLines}
      />
    </div>
  );
}
