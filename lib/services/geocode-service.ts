import { fetchAddressMatches, type AddressMatch } from "@/lib/api/geocode";
import { RequestError } from "@/lib/api/request-failure";
import type { SurveyKey, SurveyRepository } from "@/lib/db/repositories/survey-repository";
import type { NetworkMonitor } from "@/lib/device/network-monitor";
import type { AuthService } from "./auth-service";

interface GeocodeDependencies {
  authService: AuthService;
  surveyRepository: SurveyRepository;
  network: NetworkMonitor;
}

export class GeocodeService {
  constructor(private readonly dependencies: GeocodeDependencies) {}

  /** Rejects with a `RequestError`. Offline, its kind is `network` and no request is sent. */
  async searchAddresses(key: SurveyKey, query: string): Promise<AddressMatch[]> {
    const { authService, surveyRepository, network } = this.dependencies;
    const { status } = await network.getState();
    if (status === "offline") throw new RequestError({ kind: "network" });
    const { publicCode } = await surveyRepository.getSurvey(key);
    return authService.callAsAccount(key.accountId, (client, connection) =>
      fetchAddressMatches(client, connection, query, publicCode),
    );
  }
}
