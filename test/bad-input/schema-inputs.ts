import fc from 'fast-check';
import { z } from 'zod';

type JsonSchema = z.core.JSONSchema.JSONSchema;

/** The values to use for a field, by its name, where the schema alone cannot tell a working one. */
export type FieldValues = Record<string, unknown[]>;

const SEED = 20_260_615;

function createArbitrary(node: JsonSchema, fieldName: string, fieldValues: FieldValues): fc.Arbitrary<unknown> {
  const knownValues = fieldValues[fieldName] ?? node.enum;
  const variants = node.anyOf ?? node.oneOf;
  if (node.const !== undefined) return fc.constant(node.const);
  if (knownValues) return fc.constantFrom(...knownValues);
  if (variants) return fc.oneof(...variants.map((variant) => createArbitrary(variant, fieldName, fieldValues)));
  if (node.format === 'uuid') throw new Error(`fieldValues needs ids for the field ${fieldName}`);

  switch (node.type) {
    case 'object': {
      const fields = Object.entries(node.properties ?? {}) as [string, JsonSchema][];
      const model = Object.fromEntries(fields.map(([key, field]) => [key, createArbitrary(field, key, fieldValues)]));
      return fc.record(model, { noNullPrototype: true });
    }
    case 'array':
      return fc.tuple(createArbitrary(node.items as JsonSchema, '', fieldValues));
    case 'integer':
    case 'number':
      return fc.constant(Math.max(node.minimum ?? 1, 1));
    case 'boolean':
      return fc.boolean();
    default:
      return fc.constant('text');
  }
}

/** Draws up to `drawCount` distinct inputs with the shape of `schema`. The same call gives the same inputs. */
export function sampleInputs(
  schema: z.ZodType,
  fieldValues: FieldValues,
  drawCount: number,
): Record<string, unknown>[] {
  const jsonSchema = z.toJSONSchema(schema, { io: 'input', unrepresentable: 'any' });
  const inputs = fc.sample(createArbitrary(jsonSchema, '', fieldValues), {
    seed: SEED,
    numRuns: drawCount,
    unbiased: true,
  });
  return [...new Set(inputs.map((input) => JSON.stringify(input)))].map((json) => JSON.parse(json));
}

/** Lists the copies of `input` that have one value, at any depth, replaced by one of `replacements`. */
export function listMutations<Input>(input: Input, replacements: unknown[]): Input[] {
  if (typeof input !== 'object' || input === null) return [];
  return Object.entries(input).flatMap(([key, value]) =>
    [...replacements, ...listMutations(value, replacements)].map((replacement) =>
      Object.assign(Array.isArray(input) ? [] : {}, input, { [key]: replacement }),
    ),
  );
}
