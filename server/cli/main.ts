import { program } from "commander";
import { catalogueCommand } from "./catalogue";
import { openApiCommand } from "./openApi";
import { roadsCommand } from "./roads";
import { runProgram } from "./runProgram";
import { serveCommand } from "./serve";
import { serveAnonymousCommand } from "./serveAnonymous";

program.name("route-stamp-passport").description("The Route Stamp Passport server and its tools");
for (const command of [serveCommand, serveAnonymousCommand, roadsCommand, catalogueCommand, openApiCommand])
  program.addCommand(command);

await runProgram(program);
