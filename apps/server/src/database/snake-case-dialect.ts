import {
  CamelCasePlugin,
  PostgresDialect,
  PostgresQueryCompiler,
  type PluginTransformQueryArgs,
  type QueryCompiler,
  type RootOperationNode,
} from 'kysely';

// Names are camelCase in code and snake_case in PostgreSQL. Kysely's CamelCasePlugin copies the whole
// tree of each query to rename its identifiers, which costs more than compiling the query. Here the
// compiler renames each identifier as it writes it, and the plugin only converts the rows.

class CamelCaseRowPlugin extends CamelCasePlugin {
  override transformQuery({ node }: PluginTransformQueryArgs): RootOperationNode {
    return node;
  }

  convertToSnakeCase(identifier: string): string {
    return this.snakeCase(identifier);
  }
}

export const camelCaseRowPlugin = new CamelCaseRowPlugin();

class SnakeCaseQueryCompiler extends PostgresQueryCompiler {
  protected override sanitizeIdentifier(identifier: string): string {
    return super.sanitizeIdentifier(camelCaseRowPlugin.convertToSnakeCase(identifier));
  }
}

export class SnakeCaseDialect extends PostgresDialect {
  override createQueryCompiler(): QueryCompiler {
    return new SnakeCaseQueryCompiler();
  }
}
