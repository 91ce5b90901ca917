import type { Repositories } from "@/lib/db/repositories/create-repositories";
import type { DeviceServices } from "@/lib/device/device-services";
import { AreaQueue } from "./area-queue";
import type { AuthService } from "./auth-service";
import { GeocodeService } from "./geocode-service";
import { MapStorageService } from "./map-storage-service";
import { OfflineAreaService } from "./offline-area-service";
import type { PreferenceService } from "./preference-service";
import type { ServiceEvents } from "./service-events";
import { TileCache } from "./tile-cache";
import { TileFetcher } from "./tile-fetcher";
import { TileService } from "./tile-service";
import { WebMapService } from "./web-map-service";

export interface MapServices {
  areaQueue: AreaQueue;
  geocodeService: GeocodeService;
  mapStorageService: MapStorageService;
  offlineAreaService: OfflineAreaService;
  tileService: TileService;
  webMapService: WebMapService;
}

interface MapDependencies extends DeviceServices, Repositories {
  authService: AuthService;
  preferenceService: PreferenceService;
  events: ServiceEvents;
}

export function createMapServices(base: MapDependencies): MapServices {
  const tiles = { ...base, tileCache: new TileCache(base), tileFetcher: new TileFetcher(base) };
  const areaQueue = new AreaQueue(tiles);
  const mapStorageService = new MapStorageService({ ...tiles, areaQueue });
  return {
    areaQueue,
    geocodeService: new GeocodeService(base),
    mapStorageService,
    offlineAreaService: new OfflineAreaService({ ...tiles, areaQueue }),
    tileService: new TileService(tiles),
    webMapService: new WebMapService({ ...base, mapStorageService }),
  };
}
