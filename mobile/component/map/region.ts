import type { Position } from "@passport/core/geo/position";
import type { LatLng, Region } from "react-native-maps";
import { toPosition, toWorld, underScreen, zoomShowing, type Size, type Viewport } from "./viewport";

export const latLng = ({ lat, lng }: Position): LatLng => ({ latitude: lat, longitude: lng });

// A region's latitude is halfway between its edges in degrees, which on a Mercator map is not its visible middle.

export const regionOf = (view: Viewport): Region => {
  const northWest = toPosition(underScreen(view, [0, 0]));
  const southEast = toPosition(underScreen(view, [view.width, view.height]));
  return {
    latitude: (northWest.lat + southEast.lat) / 2,
    longitude: toPosition([view.x, view.y]).lng,
    latitudeDelta: northWest.lat - southEast.lat,
    longitudeDelta: (southEast.lng - northWest.lng + 360) % 360,
  };
};

export const viewportOf = ({ latitude, longitude, latitudeDelta }: Region, { width, height }: Size): Viewport => {
  const [x, top] = toWorld({ lat: latitude + latitudeDelta / 2, lng: longitude });
  const [, bottom] = toWorld({ lat: latitude - latitudeDelta / 2, lng: longitude });
  return { width, height, x, y: (top + bottom) / 2, zoom: zoomShowing(bottom - top, height) };
};
