import axios, { type AxiosInstance } from "axios";
import type { Schemas } from "@/dev/fake-server/messages";

/** Calls the phone's routes, anonymously unless it has a session. Any status resolves to `{ status, body }`. */
export class PhoneClient {
  private readonly httpClient: AxiosInstance;

  constructor(
    baseURL: string,
    readonly session?: Schemas["Session"],
  ) {
    const headers = session ? { Authorization: `Bearer ${session.token}` } : {};
    this.httpClient = axios.create({ baseURL, headers, adapter: "fetch", validateStatus: null });
  }

  static async signIn(baseUrl: string, { email, password }: Schemas["Credentials"]) {
    const { body } = await new PhoneClient(baseUrl).post("/auth/login", { email, password });
    return new PhoneClient(baseUrl, body);
  }

  get user() {
    return this.session.user;
  }

  get(url: string) {
    return this.sendRequest({ url });
  }

  post(url: string, data?: unknown) {
    return this.sendRequest({ method: "POST", url, data });
  }

  submitResponse(surveyId: string, submission: Schemas["ResponseSubmission"]) {
    return this.post(`/surveys/${surveyId}/responses`, submission);
  }

  editResponse(submission: Schemas["ResponseSubmission"]) {
    return this.sendRequest({ method: "PUT", url: `/responses/${submission.id}`, data: submission });
  }

  uploadFile(responseId: string, attachmentId: string, content: Buffer) {
    const parts = new FormData();
    parts.append("attachmentId", attachmentId);
    parts.append("file", new Blob([content]));
    return this.post(`/responses/${responseId}/attachments`, parts);
  }

  downloadFile(responseId: string, attachmentId: string) {
    return this.getBytes(`/responses/${responseId}/attachments/${attachmentId}`);
  }

  async getBytes(url: string) {
    const { status, headers, data } = await this.httpClient.get(url, { responseType: "arraybuffer" });
    return { status, mime: headers["content-type"], content: Buffer.from(data) };
  }

  private async sendRequest(config) {
    const { status, data } = await this.httpClient.request(config);
    return { status, body: data };
  }
}
