import "@mantine/dates/styles.css";
import { Button, Group, SegmentedControl, Stack } from "@mantine/core";
import { DatePicker, type DatesRangeValue } from "@mantine/dates";
import { useState, type ReactNode } from "react";
import { IoCalendarClearOutline, IoChevronDown } from "react-icons/io5";
import { FilterPopover } from "./filter-popover";
import type { Period } from "./filter-state";
import { describePeriod } from "./period-text";
import { useResponseFilter } from "./use-response-filter";

const PRESET_PERIODS = [undefined, ...[1, 7, 30, 90].map((dayCount) => ({ dayCount }))];

const CALENDAR_LABELS = {
  previousMonth: "Previous month",
  nextMonth: "Next month",
  previousYear: "Previous year",
  nextYear: "Next year",
  previousDecade: "Previous decade",
  nextDecade: "Next decade",
};

function PeriodForm({ onDone }: { onDone: () => void }): ReactNode {
  const { state, updateFilter } = useResponseFilter();
  const { period, dateField = "received" } = state;
  const [days, setDays] = useState<DatesRangeValue<string>>(
    period && "firstDay" in period ? [period.firstDay, period.lastDay] : [null, null],
  );

  function applyPeriod(chosenPeriod: Period | undefined): void {
    updateFilter({ period: chosenPeriod });
    onDone();
  }

  function selectDays([firstDay, lastDay]: DatesRangeValue<string>): void {
    setDays([firstDay, lastDay]);
    if (firstDay !== null && lastDay !== null) applyPeriod({ firstDay, lastDay });
  }

  return (
    <Stack gap="sm">
      <SegmentedControl
        aria-label="Which date counts"
        data={[
          { value: "received", label: "Received" },
          { value: "started", label: "Started" },
        ]}
        value={dateField}
        onChange={(field) => updateFilter({ dateField: field === "started" ? field : undefined })}
      />
      <Group gap={6}>
        {PRESET_PERIODS.map((preset) => {
          const label = describePeriod(preset);
          const isCurrent = label === describePeriod(period);
          return (
            <Button
              key={label}
              size="xs"
              variant={isCurrent ? "light" : "default"}
              aria-pressed={isCurrent}
              onClick={() => applyPeriod(preset)}
            >
              {label}
            </Button>
          );
        })}
      </Group>
      <DatePicker
        type="range"
        mx="auto"
        allowSingleDateInRange
        hideOutsideDates
        highlightToday
        weekendDays={[]}
        ariaLabels={CALENDAR_LABELS}
        defaultDate={days[0] ?? undefined}
        value={days}
        onChange={selectDays}
      />
    </Stack>
  );
}

export function PeriodFilter(): ReactNode {
  const { period, dateField } = useResponseFilter().state;
  return (
    <FilterPopover
      renderTarget={(toggle) => (
        <Button
          variant={period ? "light" : "default"}
          px="sm"
          fw={500}
          leftSection={<IoCalendarClearOutline size={16} aria-hidden />}
          rightSection={<IoChevronDown size={14} aria-hidden />}
          onClick={toggle}
        >
          {period && dateField === "started" && "Started: "}
          {describePeriod(period)}
        </Button>
      )}
    >
      {(close) => <PeriodForm onDone={close} />}
    </FilterPopover>
  );
}
