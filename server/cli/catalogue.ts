import { Command } from "commander";
import { pinsCommand } from "./pins";

export const catalogueCommand = new Command("catalogue").description("the maintainer's tool").addCommand(pinsCommand);
