import { createMapFixture } from "@/test/map-fixture";

const ADDRESS = { lat: 50.72, lon: -3.53, label: "12 Quay & Mill Street" };

async function createGeocodeFixture() {
  const fixture = await createMapFixture();
  fixture.api.server.maps.addressList = { addresses: [ADDRESS], isPublic: true };
  return fixture;
}

test("finds an address whose query needs encoding", async () => {
  const { geocodeService, surveyKey } = await createGeocodeFixture();

  expect(await geocodeService.searchAddresses(surveyKey, "& #12 quay")).toEqual([ADDRESS]);
});

test("rejects offline", async () => {
  const { geocodeService, network, surveyKey } = await createGeocodeFixture();
  network.setStatus("offline");

  await expect(geocodeService.searchAddresses(surveyKey, "quay")).rejects.toMatchObject({
    failure: { kind: "network" },
  });
});

test("a public survey searches with its code and no token", async () => {
  const { api, geocodeService, openPublicSurvey } = await createGeocodeFixture();
  const { key, publicCode } = await openPublicSurvey();

  await geocodeService.searchAddresses(key, "quay");

  expect(api.requests.at(-1)).toMatchObject({
    url: `/geocode?q=quay&publicCode=${publicCode}`,
    token: undefined,
  });
});
