import { randomUUID } from "node:crypto";
import getPort from "get-port";
import type { AdminClient } from "@/dev/admin-client";
import { DEMO_ADMIN } from "@/dev/demo/logins";
import { addDemoMap } from "@/dev/fake-server/demo-map";
import { FakeServer } from "@/dev/fake-server/fake-server";
import { startHttpServer } from "@/dev/fake-server/http-server";

const HOST = "127.0.0.1";

/** The fake has no admin routes, so this does through its stores what `AdminClient` does over HTTP. */
function createFakeAdmin({ accounts, surveys, responses }: FakeServer): Partial<AdminClient> {
  return {
    createMember: async (member) => accounts.addUser({ ...member, role: "member" }),
    publishSurvey: async (definition, { userIds = [] }) =>
      surveys.addSurvey(randomUUID(), definition, userIds).id,
    shareSurvey: async (id, { userIds = [] }) => surveys.getSurvey(id).setMemberIds(userIds),
    updateSurvey: async (id, update) => {
      const survey = surveys.getSurvey(id);
      survey.updateSettings(update);
      return survey.getDetail();
    },
    publishVersion: async (id, definition) => surveys.getSurvey(id).publishVersion(definition),
    retireVersion: async (id, version) => surveys.getSurvey(id).retireVersion(version),
    deleteResponse: async (_surveyId, responseId) => responses.getResponse(responseId).markDeleted(),
  };
}

/** The fake's counterpart of `startTemporaryServer`. */
export async function startFakeServer() {
  const server = new FakeServer();
  server.accounts.addUser({ ...DEMO_ADMIN, role: "admin" });
  const port = await getPort();
  const stopServer = await startHttpServer(server, HOST, port);
  return {
    baseUrl: `http://${HOST}:${port}`,
    admin: createFakeAdmin(server),
    addDemoMap: async () => addDemoMap(server.maps),
    stopServer,
  };
}
