import { Command } from "commander";

export const openApiCommand = new Command("openapi")
  .description("print the API's OpenAPI document")
  .action(async () => {
    // Loaded here, since a running server has no use for it.
    const { openApiDocument } = await import("../openApiDocument");
    console.log(JSON.stringify(await openApiDocument(), null, 2));
  });
