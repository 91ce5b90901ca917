import { readFileSync } from "node:fs";
import type { components, paths } from "@cairnfield/api-types";
import type { Answers, SurveyDefinition } from "@cairnfield/form-engine";
import createClient, { type Client } from "openapi-fetch";
import { buildResponseEdit } from "./response-edit";

type Schemas = components["schemas"];

async function readReply<Data>(
  request: Promise<{ data?: Data; error?: unknown; response: Response }>,
): Promise<Data> {
  const { data, error, response } = await request;
  if (data === undefined)
    throw new Error(`${response.url} returned ${response.status}: ${JSON.stringify(error)}`);
  return data;
}

/** Request options that send the file at `path` as the multipart part `file`. */
function buildUploadOptions(path: string): { body: { file: string }; bodySerializer: () => FormData } {
  const parts = new FormData();
  parts.append("file", new Blob([readFileSync(path)]), path);
  return { body: { file: path }, bodySerializer: () => parts };
}

/** Sets up demo and test data through the server's public API, as an admin would. */
export class AdminClient {
  private constructor(private readonly client: Client<paths>) {}

  /** Returns undefined when the server does not know the credentials. */
  static async signIn(
    baseUrl: string,
    { email, password }: { email: string; password: string },
  ): Promise<AdminClient | undefined> {
    const request = createClient<paths>({ baseUrl }).POST("/auth/login", { body: { email, password } });
    if ((await request).error?.code === "invalid_credentials") return undefined;
    const { token } = await readReply(request);
    return new AdminClient(createClient<paths>({ baseUrl, headers: { Authorization: `Bearer ${token}` } }));
  }

  async listUsers(): Promise<Schemas["User"][]> {
    return (await readReply(this.client.GET("/users"))).items;
  }

  createMember(member: Omit<Schemas["NewUser"], "role">): Promise<Schemas["User"]> {
    return readReply(this.client.POST("/users", { body: { ...member, role: "member" } }));
  }

  async listGroups(): Promise<Schemas["Group"][]> {
    return (await readReply(this.client.GET("/groups"))).items;
  }

  createGroup(group: Schemas["NewGroup"]): Promise<Schemas["Group"]> {
    return readReply(this.client.POST("/groups", { body: group }));
  }

  async setGroupMembers(id: string, memberIds: string[]): Promise<void> {
    await readReply(this.client.PATCH("/groups/{id}", { params: { path: { id } }, body: { memberIds } }));
  }

  async listSurveys(): Promise<Schemas["SurveySummary"][]> {
    return (await readReply(this.client.GET("/surveys"))).items;
  }

  /** Creates, publishes and shares a survey, and returns its id. */
  async publishSurvey(definition: SurveyDefinition, sharing: Partial<Schemas["Sharing"]>): Promise<string> {
    const { id } = await readReply(this.client.POST("/surveys", { body: { definition } }));
    await readReply(this.client.POST("/surveys/{id}/versions", { params: { path: { id } } }));
    await this.shareSurvey(id, sharing);
    return id;
  }

  async listResponses(id: string): Promise<Schemas["SurveyResponse"][]> {
    return (await readReply(this.client.GET("/surveys/{id}/responses", { params: { path: { id } } }))).items;
  }

  async submitResponse(surveyId: string, submission: Schemas["ResponseSubmission"]): Promise<void> {
    const params = { path: { id: surveyId } };
    await readReply(this.client.POST("/surveys/{id}/responses", { params, body: submission }));
  }

  async uploadAttachment(id: string, attachmentId: string, content: Buffer): Promise<void> {
    const parts = new FormData();
    parts.append("attachmentId", attachmentId);
    parts.append("file", new Blob([new Uint8Array(content)]), attachmentId);
    const request = this.client.POST("/responses/{id}/attachments", {
      params: { path: { id } },
      body: { attachmentId, file: attachmentId },
      bodySerializer: () => parts,
    });
    await readReply(request);
  }

  async downloadAttachment(id: string, attachmentId: string): Promise<Buffer> {
    const request = this.client.GET("/responses/{id}/attachments/{attachmentId}", {
      params: { path: { id, attachmentId } },
      parseAs: "arrayBuffer",
    });
    return Buffer.from(await readReply(request));
  }

  async shareSurvey(id: string, sharing: Partial<Schemas["Sharing"]>): Promise<void> {
    await this.updateSurvey(id, {
      sharing: { isOrganizationWide: false, userIds: [], groupIds: [], ...sharing },
    });
  }

  updateSurvey(id: string, update: Schemas["SurveyUpdate"]): Promise<Schemas["Survey"]> {
    return readReply(this.client.PATCH("/surveys/{id}", { params: { path: { id } }, body: update }));
  }

  /** Publishes `definition` as the survey's next version, and returns that version's number. */
  async publishVersion(id: string, definition: SurveyDefinition): Promise<number> {
    await this.saveDraft(id, definition);
    return (await readReply(this.client.POST("/surveys/{id}/versions", { params: { path: { id } } })))
      .version;
  }

  async getDraft(id: string): Promise<SurveyDefinition> {
    return (await readReply(this.client.GET("/surveys/{id}/draft", { params: { path: { id } } }))).definition;
  }

  async saveDraft(id: string, definition: SurveyDefinition): Promise<void> {
    await readReply(
      this.client.PUT("/surveys/{id}/draft", { params: { path: { id } }, body: { definition } }),
    );
  }

  /** The server refuses to retire a survey's latest version. */
  async retireVersion(id: string, version: number): Promise<void> {
    const request = this.client.PATCH("/surveys/{id}/versions/{version}", {
      params: { path: { id, version } },
      body: { isRetired: true },
    });
    await readReply(request);
  }

  /** Answers that `changedAnswers` does not name are kept. */
  async editResponse(id: string, changedAnswers: Answers): Promise<void> {
    const params = { path: { id } };
    const response = await readReply(this.client.GET("/responses/{id}", { params }));
    const body = buildResponseEdit(response, changedAnswers);
    await readReply(this.client.PUT("/responses/{id}", { params, body }));
  }

  async deleteResponse(surveyId: string, responseId: string): Promise<void> {
    const request = this.client.POST("/surveys/{id}/responses/delete", {
      params: { path: { id: surveyId } },
      body: { responseIds: [responseId] },
    });
    await readReply(request);
  }

  async listWebMaps(): Promise<Schemas["WebMap"][]> {
    return (await readReply(this.client.GET("/web-maps"))).items;
  }

  createWebMap(webMap: Schemas["NewWebMap"]): Promise<Schemas["WebMap"]> {
    return readReply(this.client.POST("/web-maps", { body: webMap }));
  }

  updateWebMap(id: string, update: Schemas["WebMapUpdate"]): Promise<Schemas["WebMap"]> {
    return readReply(this.client.PATCH("/web-maps/{id}", { params: { path: { id } }, body: update }));
  }

  createLayer(webMapId: string, layer: Schemas["NewLayer"]): Promise<Schemas["Layer"]> {
    const params = { path: { id: webMapId } };
    return readReply(this.client.POST("/web-maps/{id}/layers", { params, body: layer }));
  }

  updateLayer(id: string, update: Schemas["LayerUpdate"]): Promise<Schemas["Layer"]> {
    return readReply(this.client.PATCH("/layers/{id}", { params: { path: { id } }, body: update }));
  }

  async uploadLayerFeatures(id: string, geojsonPath: string): Promise<void> {
    const params = { path: { id } };
    await readReply(this.client.PUT("/layers/{id}/features", { params, ...buildUploadOptions(geojsonPath) }));
  }

  getAddressList(): Promise<Schemas["AddressList"]> {
    return readReply(this.client.GET("/addresses"));
  }

  async uploadAddresses(csvPath: string): Promise<void> {
    await readReply(this.client.PUT("/addresses", buildUploadOptions(csvPath)));
  }

  async updateAddressList(update: Schemas["AddressListUpdate"]): Promise<void> {
    await readReply(this.client.PATCH("/addresses", { body: update }));
  }

  async setIdentityProvider(provider: Schemas["IdentityProvider"]): Promise<void> {
    await readReply(this.client.PUT("/organization/sso", { body: provider }));
  }
}
