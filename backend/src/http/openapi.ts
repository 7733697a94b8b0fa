import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import type { DtoClass, Endpoint } from '@fleet/contracts';
import type { OpenAPIObject } from '@nestjs/swagger';
import { getMetadataStorage } from 'class-validator';
import { installRoot } from '../common/install-root';

type Schema = Record<string, unknown> & { dto?: () => DtoClass; items?: Schema };

function expand({ dto, items, ...schema }: Schema): Schema {
  return { ...schema, ...(dto && describeDto(dto())), ...(items && { items: expand(items) }) };
}

/** A DTO's JSON Schema, from the schemas that its field rules carry. */
export function describeDto(dto: DtoClass): {
  type: 'object';
  properties: Record<string, Schema>;
  required: string[];
} {
  const properties: Record<string, Schema> = {};
  const optional = new Set<string>();
  for (const rule of getMetadataStorage().getTargetValidationMetadatas(dto, '', false, false)) {
    if (rule.type === 'conditionalValidation') optional.add(rule.propertyName);
    const schema = rule.name === 'field' || rule.name === 'list' ? rule.constraints[0] : {};
    properties[rule.propertyName] = { ...properties[rule.propertyName], ...expand(schema) };
  }
  const required = Object.keys(properties).filter((name) => !optional.has(name));
  return { type: 'object', properties, required };
}

const errorSchema = {
  type: 'object',
  required: ['status', 'code', 'message'],
  properties: {
    status: { type: 'integer' },
    code: { type: 'string' },
    message: { type: 'string', description: 'In the language of Accept-Language' },
    fields: { type: 'array', items: { type: 'object' } },
    requestId: { type: 'string' },
  },
};

/** What the build derives from the contracts' types, in scripts/describe-answers.mjs. */
interface Answers {
  /** By method and path. A route that answers with nothing is left out. */
  answers: Record<string, Schema | 'file' | undefined>;
  schemas: Record<string, object>;
}

const fileContent = {
  'application/octet-stream': { schema: { type: 'string', format: 'binary' } },
};

function describeAnswer(schema: Answers['answers'][string]): object {
  if (!schema) return { description: 'Done, with an empty body' };
  if (schema === 'file') return { description: 'A file', content: fileContent };
  return { description: 'Done', content: { 'application/json': { schema } } };
}

function describeOperation(
  { method, path, summary, access, body, query, upload, socketEvent }: Endpoint,
  { answers }: Answers,
): object {
  const inQuery = query && describeDto(query);
  const content = upload
    ? fileContent
    : body && { 'application/json': { schema: describeDto(body) } };
  return {
    summary,
    description: `Access: ${access}.${socketEvent ? ` Also the socket event \`${socketEvent}\`.` : ''}`,
    tags: [path.split('/')[1]],
    security: access === 'public' ? [] : [{ bearer: [] }],
    parameters: [
      ...[...path.matchAll(/:(\w+)/g)].map(([, name]) => {
        return { name, in: 'path', required: true, schema: { type: 'string' } };
      }),
      ...Object.entries(inQuery?.properties ?? {}).map(([name, schema]) => {
        return { name, in: 'query', required: inQuery?.required.includes(name), schema };
      }),
    ],
    requestBody: content && { required: true, content },
    responses: {
      200: describeAnswer(answers[`${method} ${path}`]),
      default: {
        description: 'Refused',
        content: { 'application/json': { schema: { $ref: '#/components/schemas/Error' } } },
      },
    },
  };
}

export function describeApi(endpoints: Endpoint[]): OpenAPIObject {
  const built: Answers = JSON.parse(
    readFileSync(join(installRoot, 'backend/dist/answers.json'), 'utf8'),
  );
  const paths: OpenAPIObject['paths'] = {};
  for (const endpoint of endpoints) {
    const path = `/api${endpoint.path.replace(/:(\w+)/g, '{$1}')}`;
    paths[path] = {
      ...paths[path],
      [endpoint.method.toLowerCase()]: describeOperation(endpoint, built),
    };
  }
  return {
    openapi: '3.1.0',
    info: { title: 'Ride Sharing Fleet', version: '1' },
    components: {
      securitySchemes: { bearer: { type: 'http', scheme: 'bearer' } },
      schemas: { ...built.schemas, Error: errorSchema },
    },
    paths,
  };
}
