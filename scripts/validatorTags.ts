/** Derives go-playground/validator tags from JSON Schema constraints, so each is declared once. */

interface Tagged {
  'x-oapi-codegen-extra-tags'?: { validate: string };
}

interface Schema extends Tagged {
  $ref?: string;
  type?: string;
  format?: string;
  enum?: string[];
  required?: string[];
  properties?: Record<string, Schema>;
  items?: Schema;
  minLength?: number;
  maxLength?: number;
  minItems?: number;
  maxItems?: number;
  minimum?: number;
  maximum?: number;
  uniqueItems?: boolean;
  /** Validator rules that JSON Schema cannot express, such as `national_id`. */
  'x-validate'?: string;
}

interface Parameter extends Tagged {
  required?: boolean;
  schema?: Schema;
}

interface Operation {
  parameters?: Parameter[];
  responses: Record<string, unknown>;
}

export interface OpenApiDocument {
  paths: Record<string, Record<string, Operation>>;
  components: { schemas: Record<string, Schema>; parameters: Record<string, Parameter> };
}

function resolveSchema(document: OpenApiDocument, schema: Schema): Schema {
  if (schema.$ref === undefined) return schema;
  const target = document.components.schemas[schema.$ref.replace('#/components/schemas/', '')];
  if (target === undefined) throw new Error(`$ref ${schema.$ref} has no target`);
  return { ...target, ...schema };
}

function listValueRules(document: OpenApiDocument, schema: Schema): string[] {
  const rules: string[] = [];
  const minimum = schema.minLength ?? schema.minItems ?? schema.minimum;
  const maximum = schema.maxLength ?? schema.maxItems ?? schema.maximum;
  if (minimum !== undefined) rules.push(`min=${minimum}`);
  if (maximum !== undefined) rules.push(`max=${maximum}`);
  if (schema.minLength !== undefined) rules.push('notblank');
  if (schema.maxLength !== undefined && schema.format === undefined) rules.push('text');
  if (schema.format === 'decimal') rules.push('decimal');
  if (schema.uniqueItems) rules.push('unique');
  if (schema.enum) rules.push('enum');
  if (schema['x-validate']) rules.push(schema['x-validate']);
  if (schema.items) {
    rules.push('dive', ...listValueRules(document, resolveSchema(document, schema.items)));
  }
  return rules;
}

function buildTag(document: OpenApiDocument, reference: Schema, isRequired: boolean): Tagged {
  const schema = resolveSchema(document, reference);
  const rules = listValueRules(document, schema);
  // `required` rejects zero values, and 0 and false are valid numbers and booleans.
  if (isRequired && (schema.type === 'string' || schema.type === 'array')) {
    rules.unshift('required');
  }
  if (rules.length === 0) return {};
  if (!isRequired) rules.unshift('omitempty');
  return { 'x-oapi-codegen-extra-tags': { validate: rules.join(',') } };
}

export function addValidatorTags(document: OpenApiDocument): void {
  for (const schema of Object.values(document.components.schemas)) {
    for (const [name, property] of Object.entries(schema.properties ?? {})) {
      Object.assign(
        property,
        buildTag(document, property, schema.required?.includes(name) ?? false)
      );
    }
  }
  const operationParameters = Object.values(document.paths)
    .flatMap((path) => Object.values(path))
    .flatMap((operation) => operation.parameters ?? []);
  for (const parameter of [
    ...Object.values(document.components.parameters),
    ...operationParameters,
  ]) {
    if (parameter.schema) {
      Object.assign(parameter, buildTag(document, parameter.schema, parameter.required ?? false));
    }
  }
}
