import type { components, paths } from "@cairnfield/api-types";
import type { SurveyDefinition } from "@cairnfield/form-engine";
import createClient, { type Client } from "openapi-fetch";

type Schemas = components["schemas"];

async function readReply<Data>(
  request: Promise<{ data?: Data; error?: unknown; response: Response }>,
): Promise<Data> {
  const { data, error, response } = await request;
  if (data === undefined)
    throw new Error(`${response.url} returned ${response.status}: ${JSON.stringify(error)}`);
  return data;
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

  async downloadAttachment(id: string, attachmentId: string): Promise<Buffer> {
    const request = this.client.GET("/responses/{id}/attachments/{attachmentId}", {
      params: { path: { id, attachmentId } },
      parseAs: "arrayBuffer",
    });
    return Buffer.from(await readReply(request));
  }

  async shareSurvey(id: string, sharing: Partial<Schemas["Sharing"]>): Promise<void> {
    const body = { sharing: { isOrganizationWide: false, userIds: [], groupIds: [], ...sharing } };
    await readReply(this.client.PATCH("/surveys/{id}", { params: { path: { id } }, body }));
  }
}
