import type { Command } from "commander";
import { StartError } from "../startError";

export const runProgram = async (program: Command): Promise<void> => {
  try {
    await program.parseAsync();
  } catch (error) {
    if (error instanceof StartError) program.error(error.message);
    throw error;
  }
};
