import { readFileSync } from "node:fs";
import { outsideData } from "../../server/testing/needs";
import type { Server } from "../support/server";

export const LINE_FILE = outsideData("route66-line.geojson");

export interface Point {
  lat: number;
  lng: number;
}

export interface RoadStop extends Point {
  id: string;
  name: string;
  town: string;
  state: string;
  mile: number;
}

const POINTS_A_FIX = 12;

const roughlyApart = (a: Point, b: Point) =>
  Math.hypot(a.lat - b.lat, (a.lng - b.lng) * Math.cos((a.lat * Math.PI) / 180));

/** The stops and the line as their source files have them. Only ids and shown names come from the product. */
export const readRoad = async (server: Server) => {
  const { items: served } = await server.call("GET", "/stops");
  const [, ...rows] = readFileSync(outsideData("stops.csv"), "utf8").trim().split("\n");
  const stops = rows.map((row): RoadStop => {
    const [, , state, lat, lng, , mile] = row.split(",");
    const { id, name, town } = served.find((stop) => stop.lat === Number(lat) && stop.lng === Number(lng));
    return { id, name, town, state: state!, lat: Number(lat), lng: Number(lng), mile: Number(mile) };
  });

  const { coordinates } = JSON.parse(readFileSync(LINE_FILE, "utf8")).geometry;
  const line: Point[] = coordinates.map(([lng, lat]) => ({ lat, lng }));
  const indexNearest = (place: Point) => {
    const gaps = line.map((point) => roughlyApart(place, point));
    return gaps.indexOf(Math.min(...gaps));
  };

  return {
    stops,
    stop: (number: number) => stops[number - 1]!,
    /** Points of the line, about three miles apart, in the order that they are passed. */
    between: (from: Point, to: Point) => {
      const [start, end] = [indexNearest(from), indexNearest(to)];
      const stretch = start <= end ? line.slice(start, end) : line.slice(end, start).reverse();
      return stretch.filter((_, index) => index % POINTS_A_FIX === POINTS_A_FIX / 2);
    },
  };
};

export type Road = Awaited<ReturnType<typeof readRoad>>;
