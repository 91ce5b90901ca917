import { useEffect, useState, type ReactNode } from "react";
import { I18nextProvider } from "react-i18next";
import { LoadingState } from "~/components/state-message";
import { createFormI18n } from "~/features/web-form/form-i18n";
import { BrandHeader } from "./brand-header";
import { LoadFailure } from "./failure-messages";
import { PageFrame } from "./page-frame";
import { ResponsePage } from "./response-page";
import { openResponse, parsePublicCode } from "./response/open-response";
import type { PublicResponse } from "./response/public-response";
import { RequestFailure } from "./response/request-failure";

const i18n = createFormI18n();

interface OpenRequest {
  resumesDraft: boolean;
}

/** The page behind a public link, `/s/CODE`. */
export function PublicFormPage(): ReactNode {
  const [request, setRequest] = useState<OpenRequest>({ resumesDraft: true });
  const [result, setResult] = useState<PublicResponse | RequestFailure>();

  useEffect(() => {
    let isCurrent = true;
    void openResponse(parsePublicCode(location.pathname), request.resumesDraft).then((opened) => {
      if (isCurrent) setResult(opened);
    });
    return () => {
      isCurrent = false;
    };
  }, [request]);

  function reopenPage(newRequest: OpenRequest): void {
    setResult(undefined);
    setRequest(newRequest);
  }

  if (result && !(result instanceof RequestFailure))
    return <ResponsePage response={result} onRestart={() => reopenPage({ resumesDraft: false })} />;
  return (
    <I18nextProvider i18n={i18n}>
      <div lang={i18n.language}>
        <PageFrame header={<BrandHeader />}>
          {result ? (
            <LoadFailure failure={result} onRetry={() => reopenPage({ ...request })} />
          ) : (
            <LoadingState label={i18n.t("common.loading")} />
          )}
        </PageFrame>
      </div>
    </I18nextProvider>
  );
}
