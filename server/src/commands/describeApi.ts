import swagger from '@fastify/swagger';
import {accountSchema, Problem, recordSchemas} from '@leadline/domain';
import {jsonSchemaTransform, jsonSchemaTransformObject} from 'fastify-type-provider-zod';
import {z} from 'zod';
import {version} from '../../package.json';
import {addRoutes, createApp} from '../app';
import {connect} from '../database/connect';

const refusalSchema = z.object({
  code: z.enum(Object.keys(Problem)),
  message: z.string(),
  fields: z.record(z.string(), z.string()).optional(),
  record: z.union(Object.values(recordSchemas)).optional(),
  user: accountSchema.optional(),
  epoch: z.string().optional(),
});

const errorResponse = {
  description: 'An error',
  content: {'application/json': {schema: refusalSchema}},
};

/** Prints the OpenAPI description of the routes. They never run, so no database is reached. */
async function describeApi(): Promise<void> {
  const namedSchemas = {...recordSchemas, account: accountSchema, refusal: refusalSchema};
  for (const [id, schema] of Object.entries(namedSchemas)) {
    z.globalRegistry.add(schema, {id});
  }
  const app = createApp({logLevel: 'silent', trustProxy: undefined});
  await app.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: {title: 'Leadline', version},
      components: {securitySchemes: {accessToken: {type: 'http', scheme: 'bearer'}}},
    },
    transform(route) {
      const security = route.route.config?.openTo === 'anyone' ? [] : [{accessToken: []}];
      const response = {...(route.schema.response as object), default: errorResponse};
      return jsonSchemaTransform({...route, schema: {...route.schema, security, response}});
    },
    transformObject: jsonSchemaTransformObject,
  });
  await addRoutes(app, connect(''), {name: '', address: ''});
  await app.ready();
  console.log(JSON.stringify(app.swagger(), null, 2));
}

void describeApi();
