import { program } from "commander";
import { runProgram } from "./runProgram";
import { serveCommand } from "./serve";

program.name("route-stamp-passport").description("The Route Stamp Passport server and its tools");
program.addCommand(serveCommand);

await runProgram(program);
