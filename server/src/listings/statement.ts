import type { Services } from '../platform/services';

// Values are always bound, so the texts are a small fixed set: one for each mix of filters and sort.
const names = new Map<string, string>();

/** One SQL statement whose text depends on what was asked, prepared once for each connection. */
export class Statement {
  private readonly values: unknown[] = [];

  /** Gives the placeholder to write in the text. */
  bind(value: unknown): string {
    return `$${this.values.push(value)}`;
  }

  /**
   * As `bind`, but the planner cannot see the value. PostgreSQL then keeps one plan for the statement
   * instead of planning every call, which would take longer than running it.
   */
  bindUnseen(value: unknown, type: string): string {
    return `(SELECT ${this.bind(value)}::${type})`;
  }

  run<Row extends object>(services: Services, text: string): Promise<Row[]> {
    const name = names.get(text) ?? `listings-${names.size}`;
    names.set(text, name);
    return services.query<Row>(text, this.values, name);
  }
}
