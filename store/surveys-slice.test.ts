import { silenceLogs } from "@/test/console-logs";
import { createServiceFixture } from "@/test/service-fixture";
import { createAppStore } from "./store";
import { refreshSurveys } from "./surveys-slice";

test("ignores an earlier refresh that fails after a later one has succeeded", async () => {
  silenceLogs();
  const { services, surveyService } = await createServiceFixture();
  const store = await createAppStore(services);
  let rejectEarlierRequest;
  jest
    .spyOn(surveyService, "refreshSurveyList")
    .mockReturnValueOnce(new Promise((_resolve, reject) => (rejectEarlierRequest = reject)));
  const earlierRefresh = store.dispatch(refreshSurveys());
  await store.dispatch(refreshSurveys());

  rejectEarlierRequest(new Error("timeout"));
  await earlierRefresh;

  expect(store.getState().surveys.refreshStatus).toBe("succeeded");
});
