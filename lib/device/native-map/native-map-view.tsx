import { useEffect, useEffectEvent, useRef, useState, type ReactNode } from "react";
import { Platform, StyleSheet, View } from "react-native";
import MapView, { type Details, type MapPressEvent, type Region } from "react-native-maps";
import { SafeAreaProvider, useSafeAreaInsets } from "react-native-safe-area-context";
import type { MapCamera } from "@/lib/geo/camera";
import { nativeAppLifecycle } from "../app-lifecycle";
import type { MapViewProps } from "../map-view";
import { MapFeatures } from "./map-features";
import { balanceInsets, mapProvider } from "./map-provider";
import { useGestureStart } from "./use-gesture-start";

function InsetMapView(props: MapViewProps): ReactNode {
  const { size, camera, isAnimated, isInteractive, isDark, showsPlatformBaseMap, verticalInset } = props;
  const { tileLayers, markers, circles, onReady, onPress, onCameraChange } = props;
  const { padding, horizontalInset } = balanceInsets(verticalInset, useSafeAreaInsets());
  const width = size.width - 2 * horizontalInset;

  const [{ key, initialCamera, isReady }, setNativeView] = useState({
    key: 0,
    initialCamera: camera,
    isReady: false,
  });
  const mapRef = useRef<MapView>(null);
  const appliedCameraRef = useRef(camera);
  const latestCameraRef = useRef(camera);
  const gesture = useGestureStart(props);

  /** Android's view loses track of the children that change while it is paused or off screen. */
  function recreateNativeView(): void {
    setNativeView({ key: key + 1, initialCamera: latestCameraRef.current, isReady: false });
  }

  function handleMapReady(): void {
    // Android reports this again each time the view returns to the screen.
    if (isReady) {
      recreateNativeView();
      return;
    }
    setNativeView({ key, initialCamera, isReady: true });
    if (appliedCameraRef.current === camera) onCameraChange(initialCamera, true);
    onReady();
  }

  function reportRegion(region: Region, isSettled: boolean): void {
    // Until it is ready, Apple's map reports its default region.
    if (!isReady) return;
    latestCameraRef.current = mapProvider.convertToCamera(region, width);
    onCameraChange(latestCameraRef.current, isSettled);
  }

  function handleRegionChange(region: Region, details: Details): void {
    gesture.handleMove(details);
    reportRegion(region, false);
  }

  function handleRegionChangeComplete(region: Region): void {
    gesture.handleSettle();
    reportRegion(region, true);
  }

  function handlePress({ nativeEvent: { action, coordinate } }: MapPressEvent): void {
    // A marker's press event bubbles to the map.
    if (action !== "marker-press") onPress?.({ lat: coordinate.latitude, lon: coordinate.longitude });
  }

  const applyCamera = useEffectEvent((newCamera: MapCamera) => {
    if (newCamera === appliedCameraRef.current || !mapRef.current) return;
    appliedCameraRef.current = newCamera;
    latestCameraRef.current = newCamera;
    mapProvider.moveCamera(mapRef.current, newCamera, width, isAnimated);
  });
  useEffect(() => {
    if (isReady) applyCamera(camera);
  }, [isReady, camera]);

  const handleForegroundChange = useEffectEvent((isInForeground: boolean) => {
    if (isInForeground && Platform.OS === "android") recreateNativeView();
  });
  useEffect(() => nativeAppLifecycle.addForegroundListener(handleForegroundChange), []);

  // Before it is ready, Android's view ignores a change of `mapType` and crashes on a change of `mapPadding`.
  const isConfigurable = isReady || Platform.OS !== "android";

  return (
    <View style={StyleSheet.absoluteFill} {...gesture.touchHandlers}>
      <MapView
        key={key}
        ref={mapRef}
        style={StyleSheet.absoluteFill}
        {...mapProvider.getInitialProps(initialCamera, width)}
        mapType={isConfigurable && showsPlatformBaseMap ? "standard" : "none"}
        mapPadding={isConfigurable ? padding : undefined}
        userInterfaceStyle={isDark ? "dark" : "light"}
        scrollEnabled={isInteractive}
        zoomEnabled={isInteractive}
        rotateEnabled={false}
        pitchEnabled={false}
        toolbarEnabled={false}
        zoomControlEnabled={false}
        showsCompass={false}
        showsIndoors={false}
        showsMyLocationButton={false}
        moveOnMarkerPress={false}
        // Otherwise a tap on a place label of Google's map does not reach `onPress`.
        poiClickEnabled={false}
        onMapReady={handleMapReady}
        onPress={handlePress}
        onRegionChange={handleRegionChange}
        onRegionChangeComplete={handleRegionChangeComplete}
      >
        <MapFeatures {...{ tileLayers, markers, circles, showsPlatformBaseMap }} />
      </MapView>
    </View>
  );
}

/** Google's map on Android and Apple's on iOS. */
export function NativeMapView(props: MapViewProps): ReactNode {
  return (
    // A provider of its own measures the part of the safe area insets that overlaps the map.
    <SafeAreaProvider
      style={[StyleSheet.absoluteFill, { pointerEvents: props.isInteractive ? "auto" : "none" }]}
    >
      <InsetMapView {...props} />
    </SafeAreaProvider>
  );
}
