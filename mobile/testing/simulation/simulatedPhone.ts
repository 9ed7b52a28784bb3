import type { InternalAxiosRequestConfig } from "axios";
import type { TestServer } from "@passport/server/testing/testServer";
import { nextTurn } from "../manualClock";
import { launchPhone } from "../testPhone";
import { airwaves } from "./airwaves";
import { memoryPhotos } from "./memoryPhotos";

const WRITES_TO_DISK = /^(REPLACE|DELETE|CREATE|COMMIT)/;

/** A phone that can lose its signal, fill its disk, and be killed before any statement of a transaction. */
export const simulatedPhone = async (server: TestServer, inspect: (request: InternalAxiosRequestConfig) => void) => {
  const trouble = { diskFull: false, statementsToLive: Infinity, dead: false };
  const link = airwaves(server, inspect);
  const camera = memoryPhotos(() => trouble.diskFull);
  let draws = 0;
  const app = await launchPhone({
    httpAdapter: link.adapter,
    photos: camera.device,
    // Evenly spread, and the same in every run.
    random: () => (++draws * 0.618034) % 1,
  });

  const kill = () => {
    app.kill();
    Object.assign(trouble, { dead: true, statementsToLive: Infinity });
  };

  app.sqlFiles.beforeStatement = (sql) => {
    if (--trouble.statementsToLive <= 0) kill();
    else if (trouble.diskFull && WRITES_TO_DISK.test(sql)) throw new Error("database or disk is full");
  };

  return {
    app,
    link,
    camera,
    trouble,
    kill,
    /** Everything that the app can do without the network or a timer is done within one turn of the event loop. */
    comeToRest: async () => {
      await nextTurn();
      if (!trouble.dead) return;
      trouble.dead = false;
      link.orphan();
      await app.relaunch();
      await nextTurn();
    },
  };
};

export type SimulatedPhone = Awaited<ReturnType<typeof simulatedPhone>>;
