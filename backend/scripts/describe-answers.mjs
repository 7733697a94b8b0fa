// Writes the JSON Schema of every route's answer, from the type in its `.returns<…>()`, for OpenAPI.
import { writeFileSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import contracts from '@fleet/contracts';
import generator from 'ts-json-schema-generator';

// The generator brings its own TypeScript, whose numbers for kinds of node differ from ours.
const { ts } = generator;
const pathOf = (relative) => fileURLToPath(new URL(relative, import.meta.url));
const config = {
  ...generator.DEFAULT_CONFIG,
  path: pathOf('../../packages/contracts/src/index.ts'),
  skipTypeCheck: true,
  additionalProperties: true,
  encodeRefs: false,
};
const program = generator.createProgram(config);

/** The exported value that an expression is, or is a property of. */
function valueOf({ parent }) {
  const holder = ts.isPropertyAssignment(parent) ? valueOf(parent.parent) : contracts;
  return holder[parent.name.text];
}

/** Every `endpoint(…).returns<Answer>()`. */
function listRoutes(node) {
  if (!ts.isCallExpression(node) || node.expression.name?.text !== 'returns') {
    return node.getChildren().flatMap(listRoutes);
  }
  const { method, path } = valueOf(node);
  return node.typeArguments ? { key: `${method} ${path}`, type: node.typeArguments[0] } : [];
}

const schemaGenerator = new generator.SchemaGenerator(
  program,
  generator.createParser(program, config),
  generator.createFormatter(config),
  config,
);
const routes = program
  .getSourceFiles()
  .filter(({ isDeclarationFile }) => !isDeclarationFile)
  .flatMap(listRoutes);

const [answers, definitions] = [{}, {}];
for (const { key, type } of routes) {
  const schema =
    type.getText() === 'FileReply' ? null : schemaGenerator.createSchemaFromNodes([type]);
  answers[key] = schema ? { $ref: schema.$ref } : 'file';
  Object.assign(definitions, schema?.definitions);
}

/** OpenAPI allows no name such as `Page<Me>`, so those and the nameless are written in place. */
const isNamed = (name) => /^\w+$/.test(name);

function resolve(_key, value) {
  if (!value?.$ref) return value;
  const { $ref, ...rest } = value;
  const name = $ref.replace('#/definitions/', '');
  return {
    ...rest,
    ...(isNamed(name) ? { $ref: `#/components/schemas/${name}` } : definitions[name]),
  };
}

const schemas = Object.fromEntries(Object.entries(definitions).filter(([name]) => isNamed(name)));
writeFileSync(pathOf('../dist/answers.json'), JSON.stringify({ answers, schemas }, resolve));
