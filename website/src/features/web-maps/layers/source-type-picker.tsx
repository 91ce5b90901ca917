import { Radio, SimpleGrid } from "@mantine/core";
import type { ReactNode } from "react";
import classes from "./source-type-picker.module.css";
import { SOURCE_APPEARANCES, SOURCE_TYPES, type SourceType } from "./source-types";

interface SourceTypePickerProps {
  value: SourceType;
  onChange: (sourceType: SourceType) => void;
}

export function SourceTypePicker({ value, onChange }: SourceTypePickerProps): ReactNode {
  return (
    <Radio.Group label="Source" value={value} onChange={onChange}>
      <SimpleGrid cols={4} spacing={6}>
        {SOURCE_TYPES.map((sourceType) => {
          const { label, icon: Icon } = SOURCE_APPEARANCES[sourceType];
          return (
            <Radio.Card key={sourceType} value={sourceType} className={classes.card}>
              <Icon size={20} aria-hidden />
              {label}
            </Radio.Card>
          );
        })}
      </SimpleGrid>
    </Radio.Group>
  );
}
