import type { SurveyDefinition } from "@cairnfield/form-engine";
import { AxiosError, type AxiosAdapter, type InternalAxiosRequestConfig } from "axios";
import { buildDefinition, type SurveyOutline } from "@/dev/demo/survey-builder";
import type { FileUpload, UploadFile, UploadReply } from "@/lib/device/file-uploader";

export const PORTAL = { kind: "cloud", baseUrl: "https://cloud.example", name: "Alder Bay Council" } as const;
export const WORKER_LOGIN = { email: "worker@alderbay.example", password: "correct-password" };
export const COLLEAGUE_LOGIN = { ...WORKER_LOGIN, email: "colleague@alderbay.example" };

interface Reply {
  status: number;
  data?: unknown;
  headers?: Record<string, string>;
}

/** A reply to give to every request, or a way for every request to fail. */
type Fault = Reply | "unreachable" | "timeout" | "no_reply";

export const SERVER_ERROR = { status: 500, data: { code: "internal_error" } };
export const EXPIRED_TOKEN = { status: 401, data: { code: "unauthenticated" } };
export const CAPTIVE_PORTAL_PAGE = { status: 200, data: "<html>Sign in to Hotel Wi-Fi</html>" };

/** The phone's routes, in memory. The end-to-end tests cover the real server. A token is its user's e-mail. */
export class FakeApi {
  fault: Fault | undefined;
  readonly surveys = new Map<string, { version: number; definition: SurveyDefinition }>();
  readonly submissions = [];
  readonly revokedTokens = [];
  readonly uploads = [];
  /** Runs before an upload is stored. It can reject, wait, or resolve to a reply of its own. */
  interceptUpload: (upload: FileUpload) => Promise<UploadReply | undefined> = async () => undefined;

  constructor(private readonly readFile: (uri: string) => string) {}

  publishSurvey(surveyId: string, outline: SurveyOutline) {
    const version = (this.surveys.get(surveyId)?.version ?? 0) + 1;
    this.surveys.set(surveyId, { version, definition: buildDefinition(outline) });
  }

  adapter: AxiosAdapter = async (config) => {
    if (this.fault === "unreachable") throw new AxiosError("unreachable", AxiosError.ERR_NETWORK);
    if (this.fault === "timeout") throw new AxiosError("timeout", AxiosError.ETIMEDOUT);
    if (this.fault === "no_reply") return new Promise(() => undefined);

    const response = {
      data: "",
      headers: {},
      statusText: "",
      config,
      ...(this.fault ?? this.routeRequest(config)),
    };
    if (response.status >= 400) throw new AxiosError("error status", undefined, config, undefined, response);
    return response;
  };

  uploadFile: UploadFile = async (upload) => {
    const interceptedReply = await this.interceptUpload(upload);
    if (interceptedReply) return interceptedReply;
    const responseId = upload.url.split("/").at(-2);
    const { attachmentId } = upload.fields;
    this.uploads.push({ responseId, attachmentId, content: this.readFile(upload.fileUri) });
    const missingAttachmentIds = this.listMissingAttachmentIds(responseId);
    return {
      status: 201,
      headers: {},
      body: JSON.stringify({ attachmentId, remoteKey: attachmentId, missingAttachmentIds }),
    };
  };

  private listMissingAttachmentIds(responseId: string) {
    const uploadedIds = this.uploads
      .filter((upload) => upload.responseId === responseId)
      .map(({ attachmentId }) => attachmentId);
    const { attachments } = this.submissions.findLast(({ id }) => id === responseId);
    return attachments.map(({ id }) => id).filter((id) => !uploadedIds.includes(id));
  }

  private routeRequest({ url, data, headers }: InternalAxiosRequestConfig): Reply {
    const token = String(headers.Authorization).replace("Bearer ", "");
    if (url === "/portal") return { status: 200, data: { product: "cairnfield", name: PORTAL.name } };
    if (url === "/auth/login") return this.createSession(JSON.parse(data));
    if (url === "/auth/logout") {
      this.revokedTokens.push(token);
      return { status: 204 };
    }
    if (url === "/surveys") {
      const items = [...this.surveys].map(([id, { version, definition }]) => ({
        id,
        version,
        title: definition.title,
        access: "org",
      }));
      return { status: 200, data: { items } };
    }
    if (!url.endsWith("/responses")) return { status: 200, data: this.surveys.get(url.split("/")[2]) };

    const submission = JSON.parse(data);
    this.submissions.push({ ...submission, token });
    return {
      status: 201,
      data: {
        remoteId: submission.id,
        revisionId: submission.revisionId,
        missingAttachmentIds: this.listMissingAttachmentIds(submission.id),
      },
    };
  }

  private createSession({ email, password }): Reply {
    if (password !== WORKER_LOGIN.password) return { status: 401, data: { code: "invalid_credentials" } };
    const user = {
      id: email,
      email,
      displayName: "Field Worker",
      role: "member",
      orgId: "org",
      orgName: PORTAL.name,
    };
    return { status: 200, data: { token: email, user } };
  }
}
