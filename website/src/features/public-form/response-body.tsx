import { formatByteCount } from "@cairnfield/form-text";
import { Progress, Stack, Text } from "@mantine/core";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { IoCheckmarkCircle, IoCloudUploadOutline } from "react-icons/io5";
import { Notice } from "~/components/notice";
import { FormButton } from "~/features/web-form/controls/form-button";
import { FormFooter } from "~/features/web-form/layout/form-footer";
import { FormPage } from "~/features/web-form/layout/form-page";
import { FormProgress } from "~/features/web-form/layout/form-progress";
import { useFormSelector } from "~/features/web-form/state/form-context";
import { SendFailure } from "./failure-messages";
import classes from "./public-form.module.css";
import type { PublicResponse, ResponsePhase } from "./response/public-response";
import type { UploadProgress } from "./response/submission";
import { StatusMessage } from "./status-message";

// The share of the bar that stands for the answers, which are sent before the files.
const ANSWERS_PERCENT = 15;

function scrollToQuestion(element: HTMLElement | undefined): void {
  if (element)
    element.scrollIntoView({ block: element.offsetHeight < window.innerHeight ? "center" : "start" });
  else window.scrollTo({ top: 0 });
}

function SendingMessage({ progress }: { progress: UploadProgress | undefined }): ReactNode {
  const { t } = useTranslation();
  const sentRatio = progress ? progress.sentBytes / progress.totalBytes : 0;
  return (
    <StatusMessage
      icon={IoCloudUploadOutline}
      tone="info"
      title={t("page.sending.title")}
      message={t("page.sending.message")}
    >
      <Progress
        animated
        size={8}
        bg="var(--cf-primary-container)"
        value={ANSWERS_PERCENT + (100 - ANSWERS_PERCENT) * sentRatio}
        transitionDuration={250}
        aria-label={t("form.progress")}
      />
      {progress && (
        <Text size="sm" c="dimmed">
          {t("page.sending.files", {
            sent: formatByteCount(t, progress.sentBytes),
            total: formatByteCount(t, progress.totalBytes),
          })}
        </Text>
      )}
    </StatusMessage>
  );
}

/** Lasts until the user moves to another page. */
function DraftNotice({ notice }: { notice: "restored" | "carriedOver" | "partlyCarriedOver" }): ReactNode {
  const { t } = useTranslation();
  const pageName = useFormSelector((form) => form.pageName);
  const [firstPageName] = useState(pageName);
  if (pageName !== firstPageName) return null;
  return <Notice tone={notice === "restored" ? "info" : "warning"}>{t(`page.notices.${notice}`)}</Notice>;
}

interface ResponseBodyProps {
  response: PublicResponse;
  phase: ResponsePhase;
  onStartAnother: () => void;
}

export function ResponseBody({ response, phase, onStartAnother }: ResponseBodyProps): ReactNode {
  const { t } = useTranslation();
  switch (phase.status) {
    case "editing":
      return (
        <>
          <Stack gap="sm" className={classes.formTop}>
            {phase.notice && <DraftNotice notice={phase.notice} />}
            <FormProgress />
          </Stack>
          <FormPage onScrollTo={scrollToQuestion} />
          <FormFooter onSubmit={() => void response.submitAnswers()} />
        </>
      );
    case "sending":
      return <SendingMessage progress={phase.progress} />;
    case "failed":
      return <SendFailure response={response} failure={phase.failure} failureCount={phase.failureCount} />;
    case "sent":
      return (
        <StatusMessage
          icon={IoCheckmarkCircle}
          tone="success"
          title={t("page.sent.title")}
          message={t("page.sent.message")}
        >
          <FormButton isLarge onClick={onStartAnother}>
            {t("page.sent.again")}
          </FormButton>
        </StatusMessage>
      );
  }
}
