import {
  closestCenter,
  DndContext,
  KeyboardSensor,
  PointerSensor,
  useSensor,
  useSensors,
  type Announcements,
  type UniqueIdentifier,
} from "@dnd-kit/core";
import {
  arrayMove,
  SortableContext,
  sortableKeyboardCoordinates,
  useSortable,
  verticalListSortingStrategy,
} from "@dnd-kit/sortable";
import { CSS } from "@dnd-kit/utilities";
import { UnstyledButton } from "@mantine/core";
import type { ReactNode } from "react";
import { IoArrowDown, IoArrowUp, IoReorderTwoOutline } from "react-icons/io5";
import type { MenuAction } from "~/components/row-menu";
import classes from "./web-map-editor.module.css";

interface SortableItemProps {
  id: string;
  name: string;
  children: ReactNode;
}

interface SortableListProps<Item> {
  label: string;
  items: Item[];
  getId: (item: Item) => string;
  getName: (item: Item) => string;
  onReorder: (items: Item[]) => void;
  /** `moveActions` belong in the row's menu, as the alternative to dragging. */
  renderRow: (item: Item, moveActions: MenuAction[]) => ReactNode;
}

function SortableItem({ id, name, children }: SortableItemProps): ReactNode {
  const { attributes, listeners, setNodeRef, setActivatorNodeRef, transform, transition, isDragging } =
    useSortable({ id });
  const style = { transform: CSS.Translate.toString(transform && { ...transform, x: 0 }), transition };
  return (
    <li ref={setNodeRef} className={classes.item} style={style} data-dragging={isDragging || undefined}>
      <UnstyledButton
        ref={setActivatorNodeRef}
        className={classes.handle}
        aria-label={`Reorder ${name}`}
        {...attributes}
        {...listeners}
      >
        <IoReorderTwoOutline size={16} aria-hidden />
      </UnstyledButton>
      {children}
    </li>
  );
}

export function SortableList<Item>(props: SortableListProps<Item>): ReactNode {
  const { label, items, getId, getName, onReorder, renderRow } = props;
  const ids = items.map(getId);
  const sensors = useSensors(
    useSensor(PointerSensor),
    useSensor(KeyboardSensor, { coordinateGetter: sortableKeyboardCoordinates }),
  );

  function findIndex({ id }: { id: UniqueIdentifier }): number {
    return ids.indexOf(String(id));
  }

  function moveItem(fromIndex: number, toIndex: number): void {
    if (fromIndex !== toIndex) onReorder(arrayMove(items, fromIndex, toIndex));
  }

  function listMoveActions(index: number): MenuAction[] {
    const isLast = index === items.length - 1;
    return [
      {
        label: "Move up",
        icon: IoArrowUp,
        isDisabled: index === 0,
        onSelect: () => moveItem(index, index - 1),
      },
      {
        label: "Move down",
        icon: IoArrowDown,
        isDisabled: isLast,
        onSelect: () => moveItem(index, index + 1),
      },
    ];
  }

  const announcements: Announcements = {
    onDragStart: () => "Picked up.",
    onDragOver: ({ over }) => (over ? `Position ${findIndex(over) + 1} of ${items.length}.` : undefined),
    onDragEnd: ({ over }) => (over ? `Moved to position ${findIndex(over) + 1}.` : "Not moved."),
    onDragCancel: () => "Not moved.",
  };

  if (items.length === 0) return null;
  return (
    <DndContext
      sensors={sensors}
      collisionDetection={closestCenter}
      accessibility={{ announcements }}
      onDragEnd={({ active, over }) => moveItem(findIndex(active), findIndex(over ?? active))}
    >
      <SortableContext items={ids} strategy={verticalListSortingStrategy}>
        <ol className={classes.list} aria-label={label}>
          {items.map((item, index) => (
            <SortableItem key={getId(item)} id={getId(item)} name={getName(item)}>
              {renderRow(item, listMoveActions(index))}
            </SortableItem>
          ))}
        </ol>
      </SortableContext>
    </DndContext>
  );
}
