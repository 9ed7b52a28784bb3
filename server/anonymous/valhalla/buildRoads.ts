import { execFile } from "node:child_process";
import { mkdir, mkdtemp, readFile, rename, rm, stat, writeFile } from "node:fs/promises";
import { basename, dirname, join, resolve } from "node:path";
import { createInterface } from "node:readline";
import { promisify, stripVTControlCharacters } from "node:util";
import { StartError } from "../../startError";
import { enginePackage, liveConfigFile, roadsFolder, type ValhallaConfig } from "./roadData";

const run = promisify(execFile);

// Valhalla drives on the left wherever it finds no country, and no state's extract holds the whole border.
const UNITED_STATES_BOX = `<osm version="0.6">
  <node id="1" lat="24" lon="-126"/><node id="2" lat="24" lon="-66"/>
  <node id="3" lat="50" lon="-66"/><node id="4" lat="50" lon="-126"/>
  <way id="1"><nd ref="1"/><nd ref="2"/><nd ref="3"/><nd ref="4"/><nd ref="1"/></way>
  <relation id="1">
    <member type="way" ref="1" role="outer"/>
    <tag k="type" v="boundary"/><tag k="boundary" v="administrative"/><tag k="admin_level" v="2"/>
    <tag k="name" v="United States"/><tag k="ISO3166-1" v="US"/><tag k="ISO3166-1:alpha2" v="US"/>
  </relation>
</osm>`;

/** The line with which Valhalla starts each long stage, and what we call that stage. */
const STAGES: [logLine: RegExp, name: string][] = [
  [/Parsing ways/, "Reading roads"],
  [/Parsing relations/, "Reading turn restrictions"],
  [/Parsing nodes/, "Reading positions"],
  [/Creating graph edges/, "Joining roads"],
  [/Building \d+ tiles/, "Building tiles"],
  [/Enhancing local graph/, "Working out speeds and junctions"],
  [/HierarchyBuilder/, "Ranking roads for long routes"],
  [/Validating/, "Checking the result"],
];

const checkExtract = async (file: string): Promise<void> => {
  if (!(await stat(file).catch(() => null))?.isFile()) throw new StartError(`There is no file at ${file}.`);
  if (!/\.(pbf|osm)$/.test(file)) throw new StartError(`${file} is not an OpenStreetMap extract (.osm.pbf or .osm).`);
};

const runTool = async (tool: string, args: string[], onLine?: (line: string) => void): Promise<string> => {
  const running = run(tool, args, { maxBuffer: Infinity });
  if (onLine && running.child.stdout) createInterface(running.child.stdout).on("line", onLine);
  try {
    return (await running).stdout;
  } catch (error) {
    const { stdout = "", stderr = "", signal, code } = error as Partial<Record<string, string>>;
    const lastWords = stripVTControlCharacters(stderr || stdout)
      .trim()
      .split("\n")
      .slice(-3)
      .join("\n");
    const hint = signal === "SIGKILL" ? " The system may have run out of memory." : "";
    throw new StartError(`${basename(tool)} failed (${signal ?? code}).${hint}\n${lastWords}`, { cause: error });
  }
};

const buildInto = async (folder: string, files: string[], report: (line: string) => void): Promise<ValhallaConfig> => {
  const entry = enginePackage();
  if (!entry) throw new StartError("The routing engine is not installed. Run: npm install --include=optional");
  const cli = join(dirname(entry), "bin", "valhalla-cli.js");
  const tools = (await runTool(process.execPath, [cli, "print_bin_path"])).trim();
  const [configFile, border] = [join(folder, "build.json"), join(folder, "border.osm")];
  const config = await runTool(join(dirname(entry), "valhalla_build_config"), [
    ...["--mjolnir-tile-dir", join(folder, "tiles"), "--mjolnir-admin", join(folder, "admin.sqlite")],
    ...["--mjolnir-tile-extract", "", "--mjolnir-traffic-extract", ""],
  ]);
  await Promise.all([writeFile(configFile, config), writeFile(border, UNITED_STATES_BOX)]);
  await runTool(join(tools, "valhalla_build_admins"), ["-c", configFile, border]);

  let reached = -1;
  let isEmpty = false;
  await runTool(join(tools, "valhalla_build_tiles"), ["-c", configFile, ...files], (line) => {
    isEmpty ||= line.includes("Finished with 0 routable ways");
    const stage = STAGES.findIndex(([logLine]) => logLine.test(line));
    if (stage <= reached) return;
    reached = stage;
    report(`[${stage + 1}/${STAGES.length}] ${STAGES[stage]?.[1]}`);
  }).finally(() => {
    if (isEmpty) throw new StartError("The files hold no roads.");
  });
  return JSON.parse(config) as ValhallaConfig;
};

const liveBuild = (dataDir: string): Promise<string | null> =>
  readFile(liveConfigFile(dataDir), "utf8")
    .then((text) => /^build-\w+/.exec((JSON.parse(text) as ValhallaConfig).mjolnir.tile_dir)?.[0] ?? null)
    .catch(() => null);

/** Builds beside the data in use and switches over in one step, so a failed build changes nothing. */
export const buildRoads = async (dataDir: string, files: string[], report: (line: string) => void): Promise<void> => {
  const extracts = [...new Set(files.map((file) => resolve(file)))];
  await Promise.all(extracts.map(checkExtract));
  const roads = resolve(roadsFolder(dataDir));
  await mkdir(roads, { recursive: true });
  const folder = await mkdtemp(join(roads, "build-"));
  let unused: string | null = basename(folder);
  try {
    const config = await buildInto(folder, extracts, report);
    config.mjolnir.tile_dir = join(basename(folder), "tiles");
    await writeFile(join(folder, "live.json"), JSON.stringify(config), { flush: true });
    const replaced = await liveBuild(dataDir);
    await rename(join(folder, "live.json"), liveConfigFile(dataDir));
    unused = replaced;
  } finally {
    if (unused) await rm(join(roads, unused), { recursive: true, force: true });
  }
};
