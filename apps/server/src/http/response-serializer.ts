import type { FastifySerializerCompiler } from 'fastify';
import { z } from 'zod';

/** Validates a response and removes every field that its schema does not declare. */
export const compileResponseSerializer: FastifySerializerCompiler<z.ZodType> = ({ schema }) => {
  let compiledSchema: z.ZodType | undefined;

  return (response) => {
    // Compiling on first use keeps the cost of every route out of startup.
    compiledSchema ??= z.compile(schema);
    return JSON.stringify(compiledSchema.parse(response));
  };
};
