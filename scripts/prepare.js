// Plain JavaScript, because it may run before anything is installed.
import { execSync } from "node:child_process";
import { realpathSync } from "node:fs";

// npm runs this to pack, to install from a git URL, and on every install in the checkout, where no build is wanted.
const { npm_command: command, npm_config_local_prefix: project = ".", npm_package_resolved: fetched } = process.env;
const isForAnotherProject = fetched !== undefined && realpathSync(project) !== realpathSync(".");

if (command === "pack" || command === "publish" || isForAnotherProject) {
  // The outer command's choices, such as --global, are not for the install that the build needs.
  const env = {
    ...process.env,
    npm_config_global: "false",
    npm_config_location: "project",
    npm_config_dry_run: "false",
  };
  for (const name of ["npm_config_prefix", "npm_package_resolved"]) delete env[name];
  execSync("npm run build", { env, stdio: ["ignore", process.stderr, process.stderr] });
}
