// Extracts each request body's bounds from the OpenAPI file, so forms enforce the server's limits.
import { writeFileSync } from 'node:fs';
import { listOperations } from '../dev/api/openApiOperations';

const LIMIT_KEYWORDS = ['minimum', 'maximum', 'minLength', 'maxLength'];

const limitsByOperation: Record<string, Record<string, object>> = {};

for (const { operationId, bodyFields } of listOperations()) {
  for (const [fieldName, schema] of Object.entries(bodyFields)) {
    // A nullable field lists its own schema first.
    const field = schema.anyOf?.[0] ?? schema;
    const limits = Object.entries<unknown>(field).filter(([keyword]) =>
      LIMIT_KEYWORDS.includes(keyword),
    );
    if (limits.length === 0) continue;
    if ([field.type].flat().includes('integer')) limits.push(['isInteger', true]);

    limitsByOperation[operationId] = {
      ...limitsByOperation[operationId],
      [fieldName]: Object.fromEntries(limits),
    };
  }
}

writeFileSync('src/api/inputLimits.json', `${JSON.stringify(limitsByOperation, null, 2)}\n`);
