import { expect, test } from "vitest";
import { positionAway } from "../geo/position";
import { askingAfter, mayAskAgain } from "./rerouting";
import { ORIGIN } from "./testing/routes";

const secondsOfAsking = (speedMps: number) => {
  let last = askingAfter(null, ORIGIN, 0);
  const seconds = [];
  for (let second = 1; second <= 600; second++) {
    const position = positionAway(ORIGIN, second * speedMps, 90);
    if (!mayAskAgain(last, position, second * 1000)) continue;
    last = askingAfter(last, position, second * 1000);
    seconds.push(second);
  }
  return seconds;
};

test("a car that stays off the route asks ever less often, down to once in two minutes", () => {
  expect(secondsOfAsking(20)).toEqual([10, 30, 70, 150, 270, 390, 510]);
});

test("a parked car does not ask again", () => {
  expect(secondsOfAsking(0)).toEqual([]);
});

test("a route that served for minutes starts the waits afresh", () => {
  expect(askingAfter({ from: ORIGIN, atMs: 0, repeats: 6 }, ORIGIN, 300_000).repeats).toBe(0);
});
