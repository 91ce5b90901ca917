import { describeErrorWithLabel } from "@cairnfield/form-text";
import { Text } from "@mantine/core";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import type { IconType } from "react-icons";
import {
  IoAlertCircleOutline,
  IoCheckmarkDoneOutline,
  IoCloudOfflineOutline,
  IoLockClosedOutline,
  IoTimeOutline,
  IoUnlinkOutline,
} from "react-icons/io5";
import { useStore } from "zustand";
import { FormButton } from "~/features/web-form/controls/form-button";
import { useFormSelector } from "~/features/web-form/state/form-context";
import type { PublicResponse } from "./response/public-response";
import type { FailureKind, RequestFailure } from "./response/request-failure";
import { StatusMessage } from "./status-message";
import { useAutomaticRetry } from "./use-automatic-retry";

const ICONS_BY_KIND: Partial<Record<FailureKind, IconType>> = {
  offline: IoCloudOfflineOutline,
  rateLimited: IoTimeOutline,
  closed: IoLockClosedOutline,
  unknown: IoUnlinkOutline,
  alreadyReceived: IoCheckmarkDoneOutline,
  conflict: IoCheckmarkDoneOutline,
};
const LOAD_FAILURE_KINDS = ["unknown", "closed", "rateLimited", "offline"] as const;
const MAX_LISTED_ERROR_COUNT = 5;

export function LoadFailure({
  failure,
  onRetry,
}: {
  failure: RequestFailure;
  onRetry: () => void;
}): ReactNode {
  const { t } = useTranslation();
  useAutomaticRetry(failure, 1, onRetry);
  const kind = LOAD_FAILURE_KINDS.find((candidate) => candidate === failure.kind) ?? "serverError";
  const isFinal = kind === "unknown" || kind === "closed";
  return (
    <StatusMessage
      icon={ICONS_BY_KIND[kind] ?? IoAlertCircleOutline}
      tone={isFinal ? "neutral" : "warning"}
      title={t(`page.loadFailures.${kind}.title`)}
      message={t(`page.loadFailures.${kind}.message`)}
    >
      {!isFinal && (
        <FormButton isLarge variant="filled" onClick={onRetry}>
          {t("common.tryAgain")}
        </FormButton>
      )}
    </StatusMessage>
  );
}

interface SendFailureProps {
  response: PublicResponse;
  failure: RequestFailure;
  failureCount: number;
}

export function SendFailure({ response, failure, failureCount }: SendFailureProps): ReactNode {
  const { t } = useTranslation();
  const isSaved = useStore(response.autosave.statusStore, (status) => status !== "failed");
  const errorTexts = useFormSelector((form) =>
    (failure.details.errors ?? [])
      .slice(0, MAX_LISTED_ERROR_COUNT)
      .map((error) => describeErrorWithLabel(form, error)),
  );
  useAutomaticRetry(failure, failureCount, () => void response.resendSubmission());
  const kind = failure.kind === "retired" ? "refused" : failure.kind;
  const hasArrived = kind === "alreadyReceived" || kind === "conflict";
  const needsEdit = kind === "invalidAnswers" || kind === "invalidFile" || kind === "tooLarge";

  return (
    <StatusMessage
      icon={ICONS_BY_KIND[kind] ?? IoAlertCircleOutline}
      tone={hasArrived ? "info" : "warning"}
      title={t(`page.sendFailures.${kind}.title`)}
      message={`${t(`page.sendFailures.${kind}.message`)} ${isSaved && !hasArrived ? t("page.safe") : ""}`}
    >
      {errorTexts.map((text, index) => (
        <Text key={index} size="sm" c="var(--cf-error)">
          <bdi>{text}</bdi>
        </Text>
      ))}
      {hasArrived ? (
        <>
          <FormButton isLarge variant="filled" onClick={() => void response.finishResponse()}>
            {t("page.keepSent")}
          </FormButton>
          <FormButton isLarge variant="default" onClick={() => void response.submitAsNewResponse()}>
            {t("page.sendAsNew")}
          </FormButton>
        </>
      ) : (
        <>
          {!needsEdit && (
            <FormButton isLarge variant="filled" onClick={() => void response.resendSubmission()}>
              {t("common.tryAgain")}
            </FormButton>
          )}
          <FormButton
            isLarge
            variant={needsEdit ? "filled" : "default"}
            onClick={() => response.resumeEditing()}
          >
            {t("page.edit")}
          </FormButton>
        </>
      )}
    </StatusMessage>
  );
}
