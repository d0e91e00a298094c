import { z } from 'zod';

type JsonSchema = z.core.JSONSchema.JSONSchema;

export interface TypeFormatter {
  /** Returns the schema as a TypeScript type. A named schema appears as its name. */
  formatSchema(schema: z.ZodType): string;
  /** Returns a declaration for each name that `formatSchema` has used. */
  listDeclarations(): string[];
}

const FORMAT_NAMES: Record<string, string> = { uuid: 'Id', 'date-time': 'Timestamp', date: 'CalendarDate' };

export function createTypeFormatter(schemaNames: Map<unknown, string>): TypeFormatter {
  const declarations = new Map<string, string>();

  function formatProperties({ properties = {}, required = [] }: JsonSchema): string {
    const members = Object.entries(properties).map(
      ([key, property]) => `${key}${required.includes(key) ? '' : '?'}: ${formatNode(property as JsonSchema)}`,
    );
    return members.length > 0 ? `{ ${members.join('; ')} }` : '{}';
  }

  function formatDefinition(node: JsonSchema): string {
    const variants = node.anyOf ?? node.oneOf;
    if (variants) return variants.map(formatNode).join(' | ');
    if (node.const !== undefined) return JSON.stringify(node.const);
    if (node.enum) return node.enum.map((value) => JSON.stringify(value)).join(' | ');
    if (node.type === 'object') return formatProperties(node);
    if (node.type === 'array') return `Array<${formatNode(node.items as JsonSchema)}>`;
    const typeName = [node.type ?? 'unknown'].flat().join(' | ');
    return FORMAT_NAMES[node.format ?? ''] ?? typeName;
  }

  function formatNode(node: JsonSchema): string {
    const definition = formatDefinition(node);
    const isSingleWord = !definition.includes(' ');
    if (!node.title || isSingleWord) return definition;
    declarations.set(node.title, `type ${node.title} = ${definition};`);
    return node.title;
  }

  return {
    formatSchema: (schema) =>
      formatNode(
        z.toJSONSchema(schema, {
          io: 'input',
          override({ zodSchema, jsonSchema }) {
            jsonSchema.title = schemaNames.get(zodSchema);
          },
        }),
      ),
    listDeclarations: () => [...declarations.values()].toSorted(),
  };
}
