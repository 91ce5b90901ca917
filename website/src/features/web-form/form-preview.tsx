import { compileSurvey, type CompiledSurvey, type SurveyDefinition } from "@cairnfield/form-engine";
import { ActionIcon, Center, Group, SegmentedControl, Title, Tooltip } from "@mantine/core";
import { useDebouncedValue, useElementSize } from "@mantine/hooks";
import { useMemo, useState, type ReactNode } from "react";
import type { IconType } from "react-icons";
import {
  IoConstructOutline,
  IoPhonePortraitOutline,
  IoRefresh,
  IoTabletPortraitOutline,
} from "react-icons/io5";
import { Notice } from "~/components/notice";
import { StateMessage } from "~/components/state-message";
import { scaleWithText } from "~/theme/text-scale";
import classes from "./preview/preview.module.css";
import { RunningPreview } from "./preview/running-preview";

const COMPILE_DELAY_MS = 150;
const TABLET_WIDTH_PX = 640;

function buildDeviceOption(value: string, Icon: IconType): { value: string; label: ReactNode } {
  return {
    value,
    label: (
      <Group gap={4} px={4} wrap="nowrap">
        <Icon size={14} style={{ flex: "none" }} aria-hidden />
        {value}
      </Group>
    ),
  };
}

const DEVICE_OPTIONS = [
  buildDeviceOption("Phone", IoPhonePortraitOutline),
  buildDeviceOption("Tablet", IoTabletPortraitOutline),
];

/** Undefined for a definition that cannot be evaluated. The designer lists the reasons. */
function compileDraft(definition: SurveyDefinition): CompiledSurvey | undefined {
  try {
    return compileSurvey(definition);
  } catch {
    return undefined;
  }
}

function EmptyPreview({ hasQuestions }: { hasQuestions: boolean }): ReactNode {
  return (
    <Center flex={1}>
      <StateMessage
        icon={hasQuestions ? IoConstructOutline : IoPhonePortraitOutline}
        tone={hasQuestions ? "warning" : "neutral"}
        title="Nothing to preview yet"
        message={
          hasQuestions
            ? "Fix the survey’s errors, and the form appears here."
            : "Add a question, and you can try it here."
        }
      />
    </Center>
  );
}

interface FormPreviewProps {
  /** May be invalid, in which case the last valid one stays on screen. */
  definition: SurveyDefinition;
  surveyId: string;
  selectedQuestionName: string | undefined;
  onSelectQuestion: (name: string) => void;
}

/** The designer's preview pane. It fills its parent's height. */
export function FormPreview({ definition, ...props }: FormPreviewProps): ReactNode {
  const [debouncedDefinition] = useDebouncedValue(definition, COMPILE_DELAY_MS);
  const compiledSurvey = useMemo(() => compileDraft(debouncedDefinition), [debouncedDefinition]);
  const [survey, setSurvey] = useState(compiledSurvey);
  if (compiledSurvey && compiledSurvey !== survey) setSurvey(compiledSurvey);
  const [restartCount, setRestartCount] = useState(0);
  const [device, setDevice] = useState("Phone");
  const { ref: containerRef, width: containerWidth } = useElementSize();
  const tabletWidthPx = scaleWithText(TABLET_WIDTH_PX);
  const tabletStyle = { maxWidth: tabletWidthPx, zoom: Math.min(containerWidth / tabletWidthPx, 1) };

  return (
    <section className={classes.pane} aria-label="Live preview">
      <Group gap={6}>
        <Title order={2} fz={15} flex={1}>
          Live preview
        </Title>
        <Tooltip label="Restart preview">
          <ActionIcon aria-label="Restart preview" onClick={() => setRestartCount(restartCount + 1)}>
            <IoRefresh size={18} aria-hidden />
          </ActionIcon>
        </Tooltip>
        <SegmentedControl
          size="xs"
          radius="xl"
          aria-label="Preview size"
          data={DEVICE_OPTIONS}
          value={device}
          onChange={setDevice}
        />
      </Group>
      {survey && !compiledSurvey && (
        <Notice tone="warning">
          Showing the last version that worked. Fix the survey’s errors to see your changes.
        </Notice>
      )}
      <div ref={containerRef} className={classes.frameContainer}>
        <div className={classes.frame} style={device === "Tablet" ? tabletStyle : undefined}>
          {survey && definition.questions.length > 0 ? (
            <RunningPreview
              key={restartCount}
              {...props}
              survey={survey}
              startsAtSelection={restartCount === 0}
            />
          ) : (
            <EmptyPreview hasQuestions={definition.questions.length > 0} />
          )}
        </div>
      </div>
    </section>
  );
}
