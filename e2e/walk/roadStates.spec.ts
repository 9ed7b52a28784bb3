import { installRoads, lacksRoads } from "../../server/anonymous/testing/roads";
import { test, whenTakingPictures } from "./walker";

whenTakingPictures(() => {
  test("Road Trip Mode on real streets", async ({ walker, server }) => {
    test.skip(lacksRoads(), "Valhalla or the street extracts are missing");
    const { see, visit, tap, button, text } = walker;
    await installRoads(server.dataDir);
    await walker.beginTrip({ stamps: ["route-66-begin-sign"] });
    await walker.standAt("route-66-begin-sign");
    await walker.openTab("Drive");
    await see("Drive.turn", text(/^Turn (left|right) onto/));
    await visit("RouteSteps.turns", "Route", text("Roads © OpenStreetMap contributors"));
    await walker.goOffline();
    await tap("Skip");
    await see("Drive.skipped", button("Undo"));
  });
});
