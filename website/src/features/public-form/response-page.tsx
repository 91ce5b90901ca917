import { Button, Group } from "@mantine/core";
import { useDocumentTitle, useWindowEvent } from "@mantine/hooks";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { IoCheckmarkDone, IoPhonePortraitOutline } from "react-icons/io5";
import { useStore } from "zustand";
import { Notice } from "~/components/notice";
import { DeleteButton } from "~/features/web-form/controls/delete-button";
import { FormButton } from "~/features/web-form/controls/form-button";
import { FormDirection } from "~/features/web-form/layout/form-direction";
import { FormProvider } from "~/features/web-form/state/form-context";
import { PublicFormHeader } from "./brand-header";
import { PageFrame } from "./page-frame";
import classes from "./public-form.module.css";
import { ResponseBody } from "./response-body";
import type { PublicResponse } from "./response/public-response";

interface ResponsePageProps {
  response: PublicResponse;
  /** Opens a blank response. */
  onRestart: () => void;
}

function SaveFailureNotice({ response }: Pick<ResponsePageProps, "response">): ReactNode {
  const { t } = useTranslation();
  const hasFailed = useStore(response.autosave.statusStore, (status) => status === "failed");
  useWindowEvent("beforeunload", (event) => {
    const isUnsaved = ["pending", "failed"].includes(response.autosave.statusStore.getState());
    if (isUnsaved || response.formStore.getState().pendingCaptureCount > 0) event.preventDefault();
  });
  if (!hasFailed) return null;
  return (
    <div className={classes.saveFailure}>
      <Notice
        tone="error"
        title={t("form.saveFailed.title")}
        action={
          <FormButton color="error" variant="outline" onClick={() => void response.autosave.saveDraft()}>
            {t("common.tryAgain")}
          </FormButton>
        }
      >
        {t("page.saveFailed")}
      </Notice>
    </div>
  );
}

function EditingFooter({ response, onRestart }: ResponsePageProps): ReactNode {
  const { t } = useTranslation();
  const isSaving = useStore(response.autosave.statusStore, (status) => status !== "failed");
  const deepLink = `cairnfield://s/${response.publicSurvey.publicCode}?server=${encodeURIComponent(location.origin)}`;
  return (
    <>
      <Button
        component="a"
        href={deepLink}
        variant="subtle"
        h={48}
        px="sm"
        fz={15}
        leftSection={<IoPhonePortraitOutline size={18} aria-hidden />}
      >
        {t("page.openApp")}
      </Button>
      <DeleteButton
        isLabelVisible
        label={t("page.startOver")}
        confirmation={t("page.confirmStartOver")}
        onDelete={() => void response.discardResponse().then(onRestart)}
      />
      {isSaving && (
        <Group w="100%" justify="center" gap={4} c="dimmed" fz="xs">
          <IoCheckmarkDone size={14} aria-hidden />
          {t("form.saveStatus.unchanged")}
        </Group>
      )}
    </>
  );
}

function ResponseFrame({ response, onRestart }: ResponsePageProps): ReactNode {
  const phase = useStore(response.phaseStore);
  const { definition, orgName } = response.publicSurvey;
  useDocumentTitle(`${definition.title} · ${orgName}`);
  return (
    <FormDirection>
      <PageFrame
        header={<PublicFormHeader orgName={orgName} />}
        footer={phase.status === "editing" && <EditingFooter response={response} onRestart={onRestart} />}
      >
        <SaveFailureNotice response={response} />
        <ResponseBody response={response} phase={phase} onStartAnother={onRestart} />
      </PageFrame>
    </FormDirection>
  );
}

export function ResponsePage(props: ResponsePageProps): ReactNode {
  const { formStore, publicSurvey } = props.response;
  return (
    <FormProvider store={formStore} surveyMap={publicSurvey.webMap} publicCode={publicSurvey.publicCode}>
      <ResponseFrame {...props} />
    </FormProvider>
  );
}
