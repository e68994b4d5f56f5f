import type { Services } from '../../platform/services';

/** One SQL statement whose text depends on the mix of filters and sort, and never on their values. */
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
    return services.query<Row>(text, this.values);
  }
}
