import { openApiDocument } from "../openApiDocument";

export interface JsonSchema {
  type?: string | string[];
  format?: string;
  enum?: unknown[];
  const?: unknown;
  properties?: Record<string, JsonSchema>;
  required?: string[];
  items?: JsonSchema;
  anyOf?: JsonSchema[];
  oneOf?: JsonSchema[];
}

type Content = Record<string, { schema: JsonSchema }>;

interface Described {
  summary?: string;
  security?: unknown[];
  parameters?: { name: string; in: string; required?: boolean; schema: JsonSchema }[];
  requestBody?: { content: Content };
  responses: Record<string, { content?: Content }>;
}

/** Every route in the OpenAPI document. `body` is the schema of its JSON body. */
export const listOperations = async () => {
  const { paths } = (await openApiDocument()) as { paths: Record<string, Record<string, Described>> };
  return Object.entries(paths).flatMap(([path, byMethod]) =>
    Object.entries(byMethod).map(([method, described]) => ({
      ...described,
      name: `${method.toUpperCase()} ${path}`,
      method: method.toUpperCase(),
      path,
      query: described.parameters?.filter((parameter) => parameter.in === "query") ?? [],
      body: described.requestBody?.content["application/json"]?.schema,
    })),
  );
};

export type Operation = Awaited<ReturnType<typeof listOperations>>[number];
