import { renderHook, waitFor } from "@testing-library/react-native";
import { Provider } from "react-redux";
import { useMapTiles } from "@/hooks/use-map-tiles";
import { useOfflineAreas } from "@/hooks/use-offline-areas";
import { connectServices } from "@/store/connect-services";
import { updatePreferences } from "@/store/preferences-slice";
import { createAppStore } from "@/store/store";
import { SERVER_ERROR } from "@/test/fake-api";
import { flushPromises } from "@/test/fake-clock";
import { buildViewport, createMapFixture, DISTANT_CENTER, TOWN_CENTER } from "@/test/map-fixture";
import { runAndSettle } from "@/test/render-app";

async function createHookFixture() {
  const fixture = await createMapFixture();
  const store = await createAppStore(fixture.services);
  connectServices(fixture.services, store);
  await flushPromises();
  const { webMap } = await fixture.surveyRepository.getSurvey(fixture.surveyKey);
  const StoreProvider = ({ children }) => <Provider store={store}>{children}</Provider>;

  /** Every render passes new objects, as a caller without memoization does. */
  async function renderMapTiles() {
    const view = renderHook(
      (center) => useMapTiles({ ...fixture.surveyKey }, [...webMap.layers], buildViewport(center)),
      { wrapper: StoreProvider, initialProps: TOWN_CENTER },
    );
    await runAndSettle(() => undefined);
    return view;
  }
  return { ...fixture, store, StoreProvider, renderMapTiles };
}

test("useMapTiles keeps its layers mounted while a new viewport loads", async () => {
  const { api, renderMapTiles } = await createHookFixture();
  const { result, rerender } = await renderMapTiles();
  const { tileLayers } = result.current;
  api.fault = "no_reply";

  rerender(DISTANT_CENTER);
  await runAndSettle(() => undefined);

  expect(tileLayers).toHaveLength(1);
  expect(result.current).toMatchObject({ coverage: "loading", tileLayers });
});

test("useMapTiles loads again on retry", async () => {
  const { api, renderMapTiles } = await createHookFixture();
  api.fault = SERVER_ERROR;
  const { result } = await renderMapTiles();
  expect(result.current).toMatchObject({ coverage: "none", failure: { status: 500 } });
  api.fault = undefined;

  await runAndSettle(result.current.reloadTiles);
  await runAndSettle(() => undefined);

  expect(result.current).toMatchObject({ coverage: "complete", failure: undefined });
});

test("useOfflineAreas follows an area that starts when Wi-Fi only is turned off", async () => {
  const { store, network, surveyKey, StoreProvider, saveArea } = await createHookFixture();
  await store.dispatch(updatePreferences({ isWifiOnly: true }));
  network.setCellular(true);
  const { result } = renderHook(() => useOfflineAreas(surveyKey), { wrapper: StoreProvider });
  await runAndSettle(() => saveArea());
  await waitFor(() => expect(result.current).toMatchObject([{ status: "waiting_for_wifi" }]));

  await runAndSettle(() => store.dispatch(updatePreferences({ isWifiOnly: false })));

  await waitFor(() => expect(result.current).toMatchObject([{ status: "complete" }]));
});
