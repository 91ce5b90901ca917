import { Button, Stack } from "@mantine/core";
import type { ReactNode } from "react";
import { IoOpenOutline } from "react-icons/io5";
import { getSurveyStatus } from "./survey-appearance";
import { SurveyHeader } from "./survey-header";
import { useSurvey } from "./survey-layout";
import { SurveyMenu } from "./survey-menu";

interface SurveyTabProps {
  /** Fills the page's width and remaining height. */
  isWide?: boolean;
  children: ReactNode;
}

/** A survey's header above one column of panels. */
export function SurveyTab({ isWide = false, children }: SurveyTabProps): ReactNode {
  const survey = useSurvey();
  const actions = (
    <>
      {survey.publicUrl !== null && getSurveyStatus(survey) === "published" && (
        <Button
          component="a"
          href={survey.publicUrl}
          target="_blank"
          variant="default"
          leftSection={<IoOpenOutline size={16} aria-hidden />}
        >
          Open web form
        </Button>
      )}
      <SurveyMenu survey={survey} variant="default" />
    </>
  );
  return (
    <>
      <SurveyHeader actions={actions} />
      <Stack
        gap="md"
        px={{ base: "md", sm: 24 }}
        py={isWide ? "md" : "lg"}
        maw={isWide ? undefined : 860}
        w="100%"
        flex={1}
      >
        {children}
      </Stack>
    </>
  );
}
