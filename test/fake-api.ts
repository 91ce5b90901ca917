import type { Answers } from "@cairnfield/form-engine";
import axios, { AxiosError, CanceledError, type AxiosAdapter } from "axios";
import { buildDefinition, type SurveyOutline } from "@/dev/demo/survey-builder";
import { ORGANIZATION } from "@/dev/fake-server/accounts";
import { FakeServer } from "@/dev/fake-server/fake-server";
import type { FakeReply } from "@/dev/fake-server/messages";
import type { SurveySettings } from "@/dev/fake-server/survey";
import { buildResponseEdit } from "@/dev/response-edit";
import type { Clock } from "@/lib/device/clock";
import type { FileUpload, UploadFile, UploadReply } from "@/lib/device/file-uploader";
import { FakeClock } from "./fake-clock";

export const PORTAL = {
  kind: "cloud",
  baseUrl: "https://cloud.example",
  name: ORGANIZATION.orgName,
} as const;
export const WORKER_LOGIN = { email: "worker@alderbay.example", password: "correct-password" };
export const COLLEAGUE_LOGIN = { ...WORKER_LOGIN, email: "colleague@alderbay.example" };
export const ADMIN_LOGIN = { ...WORKER_LOGIN, email: "admin@alderbay.example" };

/** A reply to give to every request, or a way for every request to fail. */
type Fault =
  | { status: number; data?: unknown; headers?: Record<string, string> }
  | "unreachable"
  | "timeout"
  | "no_reply";

export const SERVER_ERROR = { status: 500, data: { code: "internal_error" } };
export const EXPIRED_TOKEN = { status: 401, data: { code: "unauthenticated" } };
export const CAPTIVE_PORTAL_PAGE = { status: 200, data: "<html>Sign in to Hotel Wi-Fi</html>" };

/** A server with the three logins. Pass the phone's clock when a test closes or unshares a survey. */
export function createFakeServer(clock: Clock = new FakeClock()) {
  const server = new FakeServer(clock);
  server.accounts.addUser({ ...WORKER_LOGIN, displayName: "Field Worker", role: "member" });
  server.accounts.addUser({ ...COLLEAGUE_LOGIN, displayName: "Sam Okafor", role: "member" });
  server.accounts.addUser({ ...ADMIN_LOGIN, displayName: "Alex Morgan", role: "admin" });
  return server;
}

function encodeBody(body: unknown): ArrayBuffer {
  return Uint8Array.from(Buffer.isBuffer(body) ? body : Buffer.from(JSON.stringify(body) ?? "")).buffer;
}

/** One phone's connection to a fake server. The logs show a token as the e-mail address of its user. */
export class FakeApi {
  fault: Fault | undefined;
  /** Every request, as `{ method, url, baseURL, token }`. The other logs omit those that `fault` stops. */
  readonly requests = [];
  readonly submissions = [];
  readonly revokedTokens = [];
  /** The files that the server accepted. */
  readonly uploads = [];
  /** Runs before an upload is stored. It can reject, wait, or resolve to a reply of its own. */
  interceptUpload: (upload: FileUpload) => Promise<UploadReply | undefined> = async () => undefined;

  constructor(
    private readonly readFile: (uri: string) => string,
    readonly server = createFakeServer(),
  ) {}

  /** Publishes the next version. A new survey is shared with the worker and the colleague. */
  publishSurvey(surveyId: string, outline: SurveyOutline) {
    const definition = buildDefinition(outline);
    const survey = this.server.surveys.findSurvey(surveyId);
    if (survey) survey.publishVersion(definition);
    else this.server.surveys.addSurvey(surveyId, definition, [WORKER_LOGIN.email, COLLEAGUE_LOGIN.email]);
  }

  updateSurvey(surveyId: string, settings: SurveySettings) {
    return this.server.surveys.getSurvey(surveyId).updateSettings(settings);
  }

  unshareSurvey(surveyId: string) {
    this.server.surveys.getSurvey(surveyId).setMemberIds([]);
  }

  retireVersion(surveyId: string, version: number) {
    this.server.surveys.getSurvey(surveyId).retireVersion(version);
  }

  /** Answers that `changedAnswers` does not name are kept. */
  editResponseAsAdmin(responseId: string, changedAnswers: Answers) {
    const { accounts, responses } = this.server;
    const edit = buildResponseEdit(responses.getResponse(responseId).getDetail(), changedAnswers);
    responses.editResponse(accounts.findUser(ADMIN_LOGIN.email), responseId, edit);
  }

  deleteResponseAsAdmin(responseId: string) {
    this.server.responses.getResponse(responseId).markDeleted();
  }

  /** In the order of arrival. */
  listStoredResponses() {
    return this.server.responses.listResponses().map((response) => response.getDetail());
  }

  /** Makes the server lose every file, and empties `uploads`. */
  deleteStoredFiles() {
    for (const response of this.server.responses.listResponses()) response.filesById.clear();
    this.uploads.length = 0;
  }

  expireTokens() {
    this.server.accounts.expireTokens();
  }

  /** Returns the deep link at which a browser that opens `authorizationUrl` ends. */
  followAuthorizationUrl = (authorizationUrl: string) =>
    this.server.singleSignOn.getReturnUrl(authorizationUrl.split("/").at(-1));

  httpAdapter: AxiosAdapter = async (config) => {
    const { method, data, headers } = config;
    const reply = await new Promise<FakeReply>((resolve, reject) => {
      config.signal?.addEventListener("abort", () => reject(new CanceledError()));
      this.sendRequest(method.toUpperCase(), axios.getUri(config), headers, data && JSON.parse(data)).then(
        resolve,
        reject,
      );
    });
    const replyData =
      config.responseType === "arraybuffer" ? encodeBody(reply.body) : JSON.stringify(reply.body);
    const response = { statusText: "", headers: {}, ...reply, data: replyData, config };
    if (response.status >= 400) throw new AxiosError("error status", undefined, config, undefined, response);
    return response;
  };

  uploadFile: UploadFile = async (upload) => {
    const interceptedReply = await this.interceptUpload(upload);
    if (interceptedReply) return interceptedReply;

    const content = this.readFile(upload.fileUri);
    const parts = { ...upload.fields, file: Buffer.from(content) };
    const { status, headers = {}, body } = await this.sendRequest("POST", upload.url, upload.headers, parts);
    const attachmentId = body?.attachmentId;
    if (attachmentId) this.uploads.push({ responseId: upload.url.split("/").at(-2), attachmentId, content });
    return { status, headers, body: JSON.stringify(body) };
  };

  downloadFile = async ({ url, headers }: { url: string; headers: Record<string, string> }) => {
    const { status, body } = await this.sendRequest("GET", url, headers);
    return { status, content: Buffer.isBuffer(body) ? body.toString() : JSON.stringify(body) };
  };

  private async sendRequest(method: string, url: string, headers, body?): Promise<FakeReply> {
    const token = headers.Authorization?.replace("Bearer ", "");
    const email = token && this.server.accounts.findTokenOwner(token)?.email;
    const { origin, pathname, search } = new URL(url);
    this.requests.push({ method, url: pathname + search, baseURL: origin, token: email ?? token });

    if (this.fault === "unreachable") throw new AxiosError("unreachable", AxiosError.ERR_NETWORK);
    if (this.fault === "timeout") throw new AxiosError("timeout", AxiosError.ETIMEDOUT);
    if (this.fault === "no_reply") return new Promise(() => undefined);
    if (this.fault) return { ...this.fault, body: this.fault.data };

    const reply = await this.server.handleRequest({ method, url, token, body });
    if (!reply) throw new AxiosError("unreachable", AxiosError.ERR_NETWORK);
    if (body?.revisionId) this.submissions.push({ ...body, token: email });
    if (pathname === "/auth/logout") this.revokedTokens.push(email);
    return reply;
  }
}
