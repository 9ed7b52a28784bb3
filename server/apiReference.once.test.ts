import { readFileSync } from "node:fs";
import { fileURLToPath } from "node:url";
import { format, resolveConfig } from "prettier";
import { expect, test } from "vitest";
import { type JsonSchema, listOperations, type Operation } from "./testing/operations";

const PAGE = fileURLToPath(new URL("../docs/api.md", import.meta.url));
const MARK = "<!-- The rest of this page is generated. -->";

const shapeOf = (schema: JsonSchema): string => {
  const choices = schema.anyOf ?? schema.oneOf;
  if (choices) return [...new Set(choices.map(shapeOf).filter(Boolean))].join(" or ");
  if (schema.items) return `[${shapeOf(schema.items)}]`;
  if (schema.enum) return schema.enum.join("/");
  if (!schema.properties) return "";
  const fields = Object.entries(schema.properties).map(([name, field]) => {
    const inner = shapeOf(field);
    return `${name}${schema.required?.includes(name) ? "" : "?"}${inner && inner !== "[]" ? `: ${inner}` : ""}`;
  });
  return `{${fields.join(", ")}}`;
};

const replyOf = ({ responses }: Operation, status = 200) =>
  (responses[status] ?? responses[201])?.content?.["application/json"]?.schema;

const referenceOf = (operations: Operation[]): string => {
  const replyNamed = (name: string) => replyOf(operations.find((operation) => operation.name === name)!)!;
  const itemOf = (name: string) => replyNamed(name).properties!.items!.items!;
  const records = Object.entries({
    User: replyNamed("GET /me"),
    Stop: itemOf("GET /stops"),
    Trip: itemOf("GET /trips"),
    StopState: replyNamed("PUT /trips/{id}/stops/{stopId}"),
    Visit: itemOf("GET /visits"),
    Photo: itemOf("GET /photos"),
    JournalEntry: itemOf("GET /journal"),
    Friendship: replyNamed("POST /friends/requests"),
    Traveler: itemOf("GET /friends"),
  }).map(([name, schema]) => [name, shapeOf(schema)] as const);
  const named = [...records, ["Change", shapeOf(itemOf("GET /changes"))] as const].reverse();
  const short = (schema: JsonSchema) =>
    `\`${named.reduce((text, [name, shape]) => text.replaceAll(shape, name), shapeOf(schema))}\``;

  const entryOf = (operation: Operation): string => {
    const { name, summary, query, body, responses, security } = operation;
    const reply = replyOf(operation);
    const statuses = Object.keys(responses).join(" or ");
    return [
      `- **\`${name}\`** ${summary}.${security ? "" : " No token."}`,
      query.length > 0 && `  - Query: ${query.map((one) => `\`${one.name}${one.required ? "" : "?"}\``).join(", ")}`,
      body && `  - Body: ${short(body)}`,
      `  - Reply: ${statuses}${reply && statuses !== "204" ? `, ${short(reply)}` : ""}`,
    ]
      .filter(Boolean)
      .join("\n");
  };
  const inOrder = operations.toSorted((a, b) => a.path.localeCompare(b.path, "en"));
  return [
    "### Records",
    records.map(([name, shape]) => `- **${name}** \`${shape}\``).join("\n"),
    "### Routes",
    inOrder.map(entryOf).join("\n"),
  ].join("\n\n");
};

test("docs/api.md describes the routes as they are (run with -u to rewrite it)", async () => {
  const operations = await listOperations();
  expect(operations.filter(({ summary }) => !summary).map(({ name }) => name)).toEqual([]);
  const written = readFileSync(PAGE, "utf8").split(MARK)[0];
  const page = await format(`${written}${MARK}\n\n${referenceOf(operations)}\n`, {
    ...(await resolveConfig(PAGE)),
    filepath: PAGE,
  });
  await expect(page).toMatchFileSnapshot(PAGE);
});
